import { applyOpacity, colors, type ColorName } from '.';

/** WCAG 2 relative luminance. */
function computeLuminance(name: ColorName): number {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(colors[name].slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(light: ColorName, dark: ColorName): number {
  return (computeLuminance(light) + 0.05) / (computeLuminance(dark) + 0.05);
}

it.each(['text', 'muted', 'primary', 'aim'] as const)(
  'gives %s a contrast of 4.5 on the lightest background',
  (name) => {
    expect(computeContrast(name, 'backgroundTop')).toBeGreaterThanOrEqual(4.5);
  }
);

it.each(['accent', 'danger'] as const)('gives %s a contrast of 4.5 on a card', (name) => {
  expect(computeContrast(name, 'surface')).toBeGreaterThanOrEqual(4.5);
});

it('gives the label of a danger button a contrast of 4.5', () => {
  expect(computeContrast('danger', 'onPrimary')).toBeGreaterThanOrEqual(4.5);
});

it('pads a small alpha value to two digits', () => {
  expect(applyOpacity('#87fbff', 0.02)).toBe('#87fbff05');
});
