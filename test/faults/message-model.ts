import assert from 'node:assert/strict';

import type { IncomingNotification } from '@/engine/model/incoming-notification';

import { buildNotification } from '../builders';
import type { FakeServices } from '../fakes/fake-services';
import { type MessageStep, selectItem } from './fault-steps';
import type { OwnerModel } from './owner-model';

/** Each title, sender and text is a token of this form, so that a leak can be found in storage. */
const TOKEN_PATTERN = /(?:title|sender|text)-\w+/g;

export interface Message {
  notification: IncomingNotification;
  /** The reply that this message repeats with no marker of being the owner's. */
  echoedReply?: Reply;
}

export interface Reply {
  message: Message;
  text: string;
  sentAt: number;
  /** False if storage had rejected a write, so that the reply's mark may be in memory only. */
  isMarkStored: boolean;
}

/** The messages that were posted and answered, and the invariants about them. */
export class MessageModel {
  private readonly messages: Message[] = [];
  private readonly allowedTokens = new Set<string>();
  private pendingMessages: Message[] = [];
  private replies: Reply[] = [];

  constructor(
    private readonly phone: FakeServices,
    private readonly owner: OwnerModel,
  ) {}

  /** Resolves when the runtime has handled the message. */
  async post(step: MessageStep) {
    const message = this.getMessage(step);
    if (!message) return;
    const { packageName } = message.notification;
    this.pendingMessages.push(message);
    if (this.owner.isAllowed(`watched:${packageName}`, true)) this.allowTokens(message);
    await this.phone.listener.emit({ ...message.notification, postedAt: this.phone.clock.now() });
    this.pendingMessages.shift();
  }

  /** Checks the invariants of a call to `reply`, and records the reply. */
  recordReply(key: string, text: string, isMarkStored: boolean) {
    const [message] = this.pendingMessages;
    assert(message, 'A reply was sent while no message was being handled');
    const { packageName, isSelf, sender } = message.notification;
    const isEcho = this.replies.some((reply) => reply === message.echoedReply);
    assert(
      key === message.notification.key && text.includes(sender),
      'A reply went to another message',
    );
    assert(this.owner.isAllowed('masterOn', true), 'A message was answered while paused');
    assert(this.owner.isAllowed(`watched:${packageName}`, true), 'An unwatched app was answered');
    assert(!isSelf && !isEcho, "The owner's own message was answered");
    assert(
      !this.replies.some((reply) => reply.message === message),
      'A message was answered twice',
    );
    this.replies.push({ message, text, sentAt: this.phone.clock.now(), isMarkStored });
  }

  recordSendError() {
    this.replies = this.replies.filter((reply) => reply.message !== this.pendingMessages[0]);
  }

  /** For an action of the owner that deletes the cooldown marks. */
  forgetReplies() {
    this.replies = [];
  }

  /** A message that waits in the queue is handled under the settings of its turn. */
  allowPendingMessages(packageName: string) {
    for (const message of this.pendingMessages) {
      if (message.notification.packageName === packageName) this.allowTokens(message);
    }
  }

  checkForLeaks(storedText: string) {
    const leakedTokens = storedText
      .match(TOKEN_PATTERN)
      ?.filter((token) => !this.allowedTokens.has(token));
    assert(!leakedTokens?.length, `Content of an unwatched app reached storage: ${leakedTokens}`);
  }

  restart() {
    this.pendingMessages = [];
    this.replies = this.replies.filter((reply) => reply.isMarkStored);
  }

  private allowTokens({ notification }: Message) {
    for (const token of JSON.stringify(notification).match(TOKEN_PATTERN) ?? [])
      this.allowedTokens.add(token);
  }

  private getMessage(step: MessageStep): Message | undefined {
    if (step.type === 'repost') return selectItem(this.messages, step.index);
    if (step.type === 'echo') {
      const echoedReply = selectItem(this.replies, step.index);
      if (!echoedReply) return undefined;
      const { message, text, sentAt } = echoedReply;
      return this.addMessage({ ...message.notification, text, sentAt }, echoedReply);
    }
    const { packageName, chatIndex, isSelf } = step;
    const chatId = `${packageName.replaceAll('.', '_')}_${chatIndex}`;
    const text = `text-${this.messages.length} ${'😀'.repeat(80)}`;
    const sentAt = this.phone.clock.now();
    return this.addMessage({
      packageName,
      key: chatId,
      conversationTitle: `title-${chatId}`,
      text,
      isSelf,
      sentAt,
    });
  }

  private addMessage(fields: Partial<IncomingNotification>, echoedReply?: Reply): Message {
    const notification = buildNotification({ ...fields, sender: `sender-${this.messages.length}` });
    const message = { notification, echoedReply };
    this.messages.push(message);
    return message;
  }
}
