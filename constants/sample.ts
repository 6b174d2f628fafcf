/** The sender of sample messages, with which a reply's placeholders are shown expanded. */
export const SAMPLE_SENDER = 'Sam Rivera';

/** A sample is matched again on each keystroke, so it is shorter than a real message can be. */
export const MAX_SAMPLE_LENGTH = 4096;
