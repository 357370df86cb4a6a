import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { z } from 'zod';

import { AppPage } from './AppPage';
import { launchBrowser } from './browser';
import { withDevServer } from './devServer';
import { CLIP_FLOWS } from './flows/clipFlows';
import { FAULT_FLOWS } from './flows/faultFlows';
import { LAUNCH_FLOWS } from './flows/launchFlows';
import { READ_FLOWS } from './flows/readFlows';
import { TAB_FLOWS } from './flows/tabFlows';
import type { Flow, Step } from './flows/types';
import { getErrorMessage, parseWithSchema, runCommand } from '../dev/tools/command';

import { LANGUAGES } from '~/i18n/languages';

const FLOWS = [...LAUNCH_FLOWS, ...TAB_FLOWS, ...READ_FLOWS, ...CLIP_FLOWS, ...FAULT_FLOWS];

const sizeSchema = z
  .string()
  .regex(/^\d+x\d+$/, 'expected WIDTHxHEIGHT, such as 360x640')
  .transform((text) => text.split('x').map(Number))
  .transform(([width, height]) => ({ width, height }));
const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const optionsSchema = z.object({
  language: listSchema.pipe(z.array(z.enum(LANGUAGES))).prefault('en,de,fi,ja,th,hi,vi'),
  size: listSchema.pipe(z.array(sizeSchema)).prefault('360x640,430x932'),
  state: z
    .string()
    .default('')
    .transform((pattern) => new RegExp(pattern)),
  scale: z.coerce.number().positive().default(1),
  output: z.string().default('screenshots'),
  url: z.url().optional(),
});

type Options = z.output<typeof optionsSchema>;

function parseOptions(): Options {
  const names = Object.keys(optionsSchema.shape);
  const options = Object.fromEntries(names.map((name) => [name, { type: 'string' } as const]));
  return parseWithSchema(optionsSchema, parseArgs({ options }).values);
}

/** Resizes the window and switches the language in place, so that one scan serves them all. */
async function captureState(app: AppPage, step: Step, options: Options): Promise<void> {
  for (const size of options.size) {
    await app.page.setViewportSize(size);
    for (const language of options.language) {
      await app.setLanguage(language);
      await app.waitUntilDrawn();
      if (step.refresh) {
        await step.refresh(app);
        await app.waitUntilDrawn();
      }
      const directory = path.join(options.output, language, `${size.width}x${size.height}`);
      await app.page.screenshot({ path: path.join(directory, `${step.name}.png`) });
    }
  }
  await app.setLanguage(options.language[0]);
}

/** Runs `flow` up to its last selected state. Returns its errors. */
async function runFlow(
  browser: Browser,
  url: string,
  flow: Flow,
  options: Options
): Promise<string[]> {
  const pendingSteps = new Set(flow.steps.filter(({ name }) => options.state.test(name)));
  if (pendingSteps.size === 0) {
    return [];
  }
  const app = await AppPage.open(browser, { url, scenario: flow.scenario, scale: options.scale });
  try {
    for (const step of flow.steps) {
      await step.enter?.(app);
      if (pendingSteps.delete(step)) {
        await captureState(app, step, options);
        console.log(step.name);
      }
      if (pendingSteps.size === 0) {
        break;
      }
    }
  } catch (error) {
    app.errors.push(getErrorMessage(error));
    await app.page.screenshot({
      path: path.join(options.output, `failed-${flow.steps[0].name}.png`),
    });
  }
  await app.page.close();
  return app.errors.map((message) => `Scenario ${flow.scenario}: ${message}`);
}

async function captureFlows(url: string, options: Options): Promise<void> {
  const browser = await launchBrowser();
  try {
    for (const flow of FLOWS) {
      for (const message of new Set(await runFlow(browser, url, flow, options))) {
        console.error(message);
        process.exitCode = 1;
      }
    }
  } finally {
    await browser.close();
  }
}

runCommand(async () => {
  const options = parseOptions();
  const stateNames = FLOWS.flatMap(({ steps }) => steps.map(({ name }) => name));
  if (!stateNames.some((name) => options.state.test(name))) {
    throw new Error(`--state matches none of: ${stateNames.join(', ')}`);
  }
  await (options.url === undefined
    ? withDevServer((url) => captureFlows(url, options))
    : captureFlows(options.url, options));
});
