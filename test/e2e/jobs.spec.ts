import { test } from './fixtures';

test.beforeEach(async ({ preview }) => {
  await preview.start();
  await preview.reachFirstRuleStep();
});

test('a shop answers price and hours questions in Spanish', async ({ preview }) => {
  const pricesReply = 'La hogaza cuesta 4,50 €.';
  const hoursReply = 'Abrimos de 8 a 14.';
  async function fillRule(name: string, triggers: [string, string], reply: string) {
    await preview.getField('Name').fill(name);
    await preview.getField('Trigger text').fill(triggers[0]);
    await preview.getField('Reply text').fill(reply);
    await preview.getField('Cooldown in minutes').fill('0');
    await preview.tap(/^Matching/);
    await preview.tap('Add another trigger');
    await preview.getField('Alternative 1').fill(triggers[1]);
    for (const option of ['Whole words', 'Ignore accents', 'Ignore punctuation'])
      await preview.toggle(option);
    await preview.saveRule();
  }
  await preview.tap('Write my own');
  await fillRule('Precios', ['cuánto cuesta', 'precio'], pricesReply);
  await preview.tap('Finish');
  await preview.tap('Add rule');
  await fillRule('Horario', ['a qué hora', 'horario'], hoursReply);

  await preview.sendMessage('Lucía', '¿CUANTO cuesta el pan? 🍞');
  await preview.setClock('2027-01-11T14:40');
  await preview.sendMessage('Lucía', '¡Qué precioso!');
  await preview.sendMessage('Lucía', 'Hola,¿horario?');

  await preview.expectChat([
    '¿CUANTO cuesta el pan? 🍞',
    pricesReply,
    '¡Qué precioso!',
    'Hola,¿horario?',
    hoursReply,
  ]);
});

test('an out-of-hours reply spares family', async ({ preview }) => {
  await preview.tap(/^Out of hours/);
  await preview.tap(/^Who/);
  await preview.choose('Everyone except');
  await preview.tap('Type a name');
  await preview.getField('Chat name 1').fill('mum');
  await preview.tap(/^When/);
  await preview.tap('To 17:00');
  await preview.pickInSystemPicker('time', '18:00');
  await preview.saveRule();
  await preview.tap('Finish');

  await preview.setClock('2027-01-11T17:30');
  await preview.sendMessage('Client', 'Still in?');
  await preview.setClock('2027-01-11T19:00');
  await preview.sendMessage('Client', 'And now?');
  await preview.expectChat(['Still in?', 'And now?', /off work now/]);

  await preview.sendMessage('Mum', 'Dinner?');
  await preview.expectChat(['Dinner?']);
});

test('a holiday notice goes once to each person and stops on its end date', async ({ preview }) => {
  await preview.tap(/^On holiday/);
  await preview.tap(/^When/);
  await preview.tap(/^End date/);
  await preview.pickInSystemPicker('date', '2027-01-15');
  await preview.saveRule();
  await preview.tap('Finish');

  await preview.sendMessage('Ana Ruiz', 'Hello');
  await preview.setClock('2027-01-14T23:00');
  await preview.sendMessage('Ana Ruiz', 'Hello again');
  await preview.expectChat(['Hello', /^Hi Ana, I’m on holiday/, 'Hello again']);

  await preview.sendMessage('Ben Ito', 'Hello');
  await preview.expectChat(['Hello', /^Hi Ben, I’m on holiday/]);

  await preview.setClock('2027-01-15T00:01');
  await preview.sendMessage('Cleo', 'Hello');
  await preview.expectChat(['Hello']);
});
