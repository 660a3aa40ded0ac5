import type {Page} from '@playwright/test';
import {modelStandIn} from '../apps/server/src/__tests__/support/modelStandIn';
import {
  button,
  expect,
  openAs,
  openMatch,
  PLAYERS,
  test as base,
} from './support';
import {startBackend, type Backend} from './support/backend';

const test = base.extend<{model: Awaited<ReturnType<typeof modelStandIn>>}>({
  model: async ({browserName: _}, use) => {
    const model = await modelStandIn();
    await use(model);
    model.close();
  },
  backend: async ({model}, use) => {
    const backend = await startBackend(undefined, {
      COACH_MODEL_URL: model.url,
      LOG_LEVEL: 'error',
    });
    await use(backend);
    await backend.stop();
  },
});

async function openChat(page: Page, backend: Backend) {
  const player = await backend.player(PLAYERS.mid);
  const {id} = (await player.matches()).at(-1);
  await player.review(id);
  await openAs(page, player);
  await openMatch(page, id);
  await button(page, 'Open review').click();
  await button(page, 'Ask the coach').click();
}

test('an answer streams in, the thread and a draft are kept, and the sixth question opens the Paywall', async ({
  page,
  backend,
  model,
}) => {
  await openChat(page, backend);
  const conversation = page.getByTestId('conversation');
  const field = page.getByLabel('Your question');
  const ask = async (text: string) => {
    await field.fill(text);
    await button(page, 'Send').click();
  };
  await expect(page.getByText('5 free questions left')).toBeVisible();

  model.reply = call => call.say('Here is ');
  await button(page, 'What should I work on?').click();
  await expect(conversation).toContainText('Here is');
  await expect(conversation).not.toContainText('your drill');
  model.calls[0].say('your drill.');
  model.calls[0].finish();
  await expect(conversation).toContainText('Here is your drill.');
  await expect(page.getByText('4 free questions left')).toBeVisible();

  // With the model down, the engine answers.
  model.reply = ({response}) => response.writeHead(503).end();
  await ask('did I have enough mana?');
  await expect(conversation).toContainText('does not show mana');
  for (const [question, left] of [
    ['how was my cs', '3 free questions left'],
    ['and their carry?', '2 free questions left'],
    ['who did the most damage', '1 free question left'],
    ['how did I do', 'No free questions left'],
  ]) {
    await ask(question);
    await expect(page.getByText(left)).toBeVisible();
  }
  await expect(conversation).toContainText(/You had \d+ last hits/);
  await expect(conversation.getByText(/IMP [+-]?\d+/).last()).toBeInViewport();

  // With little room, as over a keyboard, an answer is read from its start.
  await page.setViewportSize({width: 320, height: 330});
  await expect(conversation.getByText('how did I do')).toBeInViewport();
  await page.setViewportSize({width: 390, height: 844});

  await ask('why did we lose');
  await expect(
    page.getByText('You have asked the 5 free questions'),
  ).toBeVisible();
  await page
    .getByRole('button', {name: /^(Back|Close)$/})
    .last()
    .click();
  await expect(field).toHaveValue('why did we lose');
  await field.fill('x'.repeat(600));
  await expect(page.getByText('500/500')).toBeVisible();

  await page.getByRole('button', {name: 'Back'}).last().click();
  await button(page, 'Ask the coach').click();
  await expect(conversation).toContainText('Here is your drill.');
  await expect(field).toHaveValue('x'.repeat(500));
});

test('readings and follow-ups can be tapped, and a reply lost on the way is shown and charged once', async ({
  page,
  backend,
  model,
}) => {
  model.reply = ({response}) => response.writeHead(503).end();
  await openChat(page, backend);
  const conversation = page.getByTestId('conversation');
  const followUps = page.getByTestId('follow-ups').getByRole('button');
  const field = page.getByLabel('Your question');
  const ask = async (text: string) => {
    await field.fill(text);
    await button(page, 'Send').click();
  };

  await ask('zzyzx my qwfp');
  await expect(followUps).toHaveCount(3);
  await expect(page.getByText('5 free questions left')).toBeVisible();
  await followUps.first().click();
  await expect(page.getByText('4 free questions left')).toBeVisible();
  await expect(followUps).toHaveCount(2);

  // The server answers, and the reply never arrives.
  await page.route('**/chat', async route => {
    if (route.request().method() !== 'POST') {
      return route.continue();
    }
    await route.fetch();
    await route.abort();
  });
  await ask('how was my cs');
  await expect(conversation.getByText(/You had \d+ last hits/)).toHaveCount(1);
  await expect(conversation.getByText('how was my cs')).toHaveCount(1);
  await expect(page.getByText('3 free questions left')).toBeVisible();
  await expect(field).toHaveValue('');
});
