import { createRuleDraft } from '@/engine/model/rule';
import { buildRules, buildServices, getReplyTexts, receiveMessage } from '@/test/builders';
import { launchApp } from '@/test/faults/launch-app';

const DRAFT = createRuleDraft({ name: 'Away', matchType: 'all', reply: 'Later' });

async function previewText(text: string, rules = buildRules({ trigger: 'price' })) {
  const services = buildServices({ rules });
  const runtime = await launchApp(services);
  const storedValues = new Map(services.storage.values);
  services.fileTransfer.selectText(text);
  const preview = await runtime.actions.previewImport();
  async function applyPreview() {
    if (preview.status !== 'ready') throw new Error(`Preview status is "${preview.status}"`);
    await runtime.actions.applyImport(preview.plan);
  }
  return { ...runtime, services, storedValues, preview, applyPreview };
}

describe('an import', () => {
  it('shows what it found before changing anything', async () => {
    const { services, storedValues, preview } = await previewText(
      JSON.stringify([DRAFT, { name: 'Bad' }]),
    );
    expect(preview).toMatchObject({
      plan: { additions: [{ draft: DRAFT }], invalidRules: [{ label: 'Bad' }] },
    });
    expect(services.storage.values).toEqual(storedValues);
  });

  it('appends after the existing rules, under a new ID', async () => {
    const { services, applyPreview } = await previewText(
      JSON.stringify([{ ...DRAFT, id: 'rule-1' }]),
    );
    await applyPreview();
    expect(services.storage.readJson('rules')).toMatchObject([
      { id: 'rule-1' },
      { ...DRAFT, id: expect.not.stringMatching('rule-1'), position: 2 },
    ]);
  });

  it('adds its rules once when it is confirmed twice', async () => {
    const { store, applyPreview } = await previewText(JSON.stringify([DRAFT]));
    await Promise.all([applyPreview(), applyPreview()]);
    expect(store.getState().rules).toHaveLength(2);
  });

  it('never widens a scope of absent apps', async () => {
    const { services, applyPreview } = await previewText(
      JSON.stringify([{ ...DRAFT, appScope: ['com.example.absent'] }]),
    );
    await applyPreview();
    await receiveMessage(services);
    expect(getReplyTexts(services)).toEqual([]);
  });

  it('is refused if the rules would pass 1,000', async () => {
    const { preview } = await previewText(
      JSON.stringify([DRAFT]),
      buildRules(...Array(1000).fill({})),
    );
    expect(preview).toEqual({ status: 'refused', message: expect.stringContaining('1,000') });
  });

  it.each([
    ['a newer file', JSON.stringify({ app: 'awaynote', version: 2, rules: [DRAFT] }), 'newer'],
    ['a wrong file', '%PDF-1.7', 'isn’t an Awaynote rules file'],
    ['an oversized file', JSON.stringify([DRAFT]).padEnd(5_000_001), '5 MB'],
  ])('of %s is refused and changes nothing', async (_description, text, cause) => {
    const { services, storedValues, preview } = await previewText(text);
    expect(preview).toEqual({ status: 'refused', message: expect.stringContaining(cause) });
    expect(services.storage.values).toEqual(storedValues);
  });
});

describe('the picked file', () => {
  it('is not read if it is oversized', async () => {
    const services = buildServices();
    const readText = jest.fn();
    services.fileTransfer.nextPickedFile = { byteCount: 5_000_001, readText };
    await (await launchApp(services)).actions.previewImport();
    expect(readText).not.toHaveBeenCalled();
  });

  it('is reported if it cannot be read', async () => {
    const services = buildServices();
    const { actions } = await launchApp(services);
    services.fileTransfer.nextPickedFile = {
      byteCount: 1,
      readText: () => Promise.reject(new Error('I/O error')),
    };
    expect(await actions.previewImport()).toMatchObject({ status: 'refused' });
  });

  it('is optional: the owner can cancel', async () => {
    expect(await (await launchApp(buildServices())).actions.previewImport()).toEqual({
      status: 'cancelled',
    });
  });
});
