export function getContext2d(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error('The canvas already has a context that is not 2D');
  }
  return context;
}

export function createContext2d(width: number, height: number): CanvasRenderingContext2D {
  return getContext2d(Object.assign(document.createElement('canvas'), { width, height }));
}
