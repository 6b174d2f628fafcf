import { parseSnapshot } from './parse-snapshot';
import type { MessageEntry, NotificationSnapshot } from './snapshot';

const POSTED_AT = 1_780_000_000_000;

function buildEntry(
  senderName: string | null,
  text = 'Hello',
  key: string | null = null,
): MessageEntry {
  return {
    text,
    timestamp: POSTED_AT - 500,
    sender: senderName === null ? null : { name: senderName, key },
  };
}

function parseFields(fields: Partial<NotificationSnapshot>) {
  return parseSnapshot({
    packageName: 'com.whatsapp',
    key: '0|com.whatsapp|1',
    postedAt: POSTED_AT,
    when: POSTED_AT - 900,
    title: 'Ivo',
    text: 'Hello',
    user: { name: 'You', key: null },
    messages: [buildEntry('Ivo')],
    hasRemoteInput: true,
    ...fields,
  });
}

describe('notifications that are not messages', () => {
  it.each<Partial<NotificationSnapshot>>([
    { isGroupSummary: true },
    { isOngoing: true },
    { isRedacted: true },
    { isOtherProfile: true },
    { packageName: '' },
    { messages: [], text: null },
    { messages: [], title: null },
    { messages: [buildEntry('Ivo', ' ')] },
    { messages: [buildEntry('')] },
    { messages: [buildEntry('')], conversationTitle: 'Chess', shortcutId: 'chat-1' },
    { messages: [buildEntry('')], conversationTitle: 'Chess', isGroupConversation: true },
  ])('rejects %j', (fields) => {
    expect(parseFields(fields)).toBeNull();
  });

  it.each([
    [{ category: null, hasRemoteInput: false }, false],
    [{ category: 'msg', hasRemoteInput: false }, true],
    [{ category: null, hasRemoteInput: true }, true],
  ])('derives isMessagingStyle without entries from %j', (fields, expected) => {
    expect(parseFields({ ...fields, messages: [] })?.isMessagingStyle).toBe(expected);
  });
});

describe('the message', () => {
  it('is the last entry with text', () => {
    const messages = [
      buildEntry('Ivo', 'First'),
      buildEntry('Ivo', 'Second'),
      buildEntry('Ivo', ''),
    ];
    expect(parseFields({ messages })).toMatchObject({ text: 'Second', sentAt: POSTED_AT - 500 });
  });

  it('is dated by `when` without entries', () => {
    expect(parseFields({ messages: [] })?.sentAt).toBe(POSTED_AT - 900);
  });

  it('is dated by `postedAt` without any timestamp', () => {
    expect(parseFields({ messages: [], when: 0 })?.sentAt).toBe(POSTED_AT);
  });
});

describe("the owner's entries", () => {
  it.each<[string, boolean, Partial<NotificationSnapshot>]>([
    ['a null sender', true, { messages: [buildEntry(null)] }],
    [
      'a localized user name',
      true,
      { user: { name: 'Tú', key: null }, messages: [buildEntry('\u200ETú')] },
    ],
    [
      'an equal key',
      true,
      { user: { name: 'Me', key: '1' }, messages: [buildEntry('Robin', 'Hi', '1')] },
    ],
    [
      'an equal name with another key',
      false,
      { user: { name: 'Me', key: '1' }, messages: [buildEntry('Me', 'Hi', '2')] },
    ],
    [
      'an equal name in Samsung Messages',
      false,
      { packageName: 'com.samsung.android.messaging', user: { name: 'Ivo', key: null } },
    ],
  ])('for %s, isSelf is %s', (_description, isSelf, fields) => {
    expect(parseFields(fields)?.isSelf).toBe(isSelf);
  });

  it.each<Partial<NotificationSnapshot>>([
    { title: 'You', messages: [buildEntry('Ivo'), buildEntry('You')] },
    { conversationTitle: 'Ivo (2)', messages: [buildEntry(''), buildEntry(null)] },
  ])("keep the conversation's title in %j", (fields) => {
    expect(parseFields(fields)).toMatchObject({ conversationTitle: 'Ivo', isSelf: true });
  });
});

describe('unread counts', () => {
  const parseTitle = (conversationTitle: string, entryCount = 2) =>
    parseFields({ conversationTitle, messages: Array(entryCount).fill(buildEntry('Ivo')) })
      ?.conversationTitle;

  it.each([
    'Club (2 messages)',
    'Club (15 new messages)',
    'Club (2)',
    '\u200EClub (\u200E2 Nachrichten)',
    'Club (2\u00A0сообщения)',
    'Club (٣ رسائل)',
    'Club（2 条消息）',
    'Club (2件のメッセージ)',
    'Club (메시지 2개)',
    'Club (wiadomości: 2)',
  ])('are removed from "%s"', (title) => {
    expect(parseTitle(title)).toBe('Club');
  });

  it.each([
    'Club (2026)',
    'Club (2026 trip)',
    'Club (7)',
    'Club (Room 2)',
    'Club (2nd floor)',
    'Club (3B)',
    'Club (5-a-side)',
    '(2 cats)',
  ])('are not found in "%s"', (title) => {
    expect(parseTitle(title)).toBe(title);
  });

  it('are removed once', () => {
    expect(parseTitle('Runners (5 km) (2 messages)')).toBe('Runners (5 km)');
  });

  it('are not sought with one entry', () => {
    expect(parseTitle('Runners (5 km)', 1)).toBe('Runners (5 km)');
  });

  it("are not sought in the sender's name", () => {
    const messages = [buildEntry('Ivo (2)'), buildEntry('Ivo (2)')];
    expect(parseFields({ title: 'Ivo (2)', messages })).toMatchObject({
      conversationTitle: 'Ivo (2)',
      isGroup: false,
    });
  });
});

describe('groups', () => {
  const twoEntries = [buildEntry('Nora'), buildEntry('Ivo')];

  it.each<Partial<NotificationSnapshot>>([
    { conversationTitle: 'Club', isGroupConversation: false },
    { title: 'Club', isGroupConversation: true },
    { title: 'Club (2 messages): Ivo', messages: twoEntries },
    { title: 'Club (2 messages)\u00A0: Ivo', messages: twoEntries },
    { title: 'Club: Ivo', messages: [] },
    { title: '\u2068Ivo\u2069 @ \u2068Club\u2069', messages: [] },
    { packageName: 'com.kakao.talk', subText: 'Club' },
    { packageName: 'jp.naver.line.android', title: 'Club：Ivo', messages: [] },
    { packageName: 'jp.naver.line.android', title: 'Club：Ivo', subText: 'Club', messages: [] },
  ])('finds the group and the sender in %j', (fields) => {
    expect(parseFields(fields)).toMatchObject({
      conversationTitle: 'Club',
      sender: 'Ivo',
      isGroup: true,
    });
  });

  it.each([
    ['Club', 'Plumber: Dario'],
    ['Party @ home', 'Ivo'],
  ])('splits a title without entries after its known group "%s"', (conversationTitle, sender) => {
    const fields = { title: `${conversationTitle}: ${sender}`, conversationTitle, messages: [] };
    expect(parseFields(fields)).toMatchObject({ conversationTitle, sender });
  });

  it.each<Partial<NotificationSnapshot>>([
    { subText: 'Example Works' },
    { title: 'Ivo: Ivo', conversationTitle: '\u2068Ivo\u2069' },
    { title: 'Ivo (2 messages)', messages: [buildEntry('Ivo'), buildEntry('Ivo')] },
    {
      conversationTitle: 'Ivo',
      user: { name: 'Ivo', key: null },
      messages: [buildEntry('\u200B')],
    },
    {
      conversationTitle: 'Ivo',
      isGroupConversation: true,
      user: { name: '', key: null },
      messages: [buildEntry('')],
    },
  ])('finds a 1:1 chat in %j', (fields) => {
    expect(parseFields(fields)).toMatchObject({
      conversationTitle: 'Ivo',
      sender: 'Ivo',
      isGroup: false,
      isSelf: false,
    });
  });

  it.each(['Plumber: Dario', 'Dario @ work'])('does not split the contact name "%s"', (name) => {
    expect(parseFields({ title: name, messages: [buildEntry(name)] })).toMatchObject({
      conversationTitle: name,
      isGroup: false,
    });
  });
});

it('cuts a title at 1,000 characters', () => {
  expect(parseFields({ conversationTitle: 'x'.repeat(500_000) })?.conversationTitle).toHaveLength(
    1000,
  );
});
