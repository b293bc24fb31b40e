import type { StepRow } from '../compile/compile-lesson';
import { isObject, type JsonObject } from '../json';

/** A clip URL in a step, which is `owner[key]`. */
export interface AudioField {
  owner: JsonObject;
  key: string;
  url: string;
  /** The displayed text that the clip speaks. */
  text: unknown;
  /** The payload's sentences, if the clip is a listening text. */
  sentences?: JsonObject[];
}

function toField(owner: JsonObject, key: string, text: unknown, sentences?: JsonObject[]): AudioField[] {
  const url = owner[key];
  return typeof url === 'string' ? [{ owner, key, url, text, sentences }] : [];
}

function listPayloadFields(owner: unknown): AudioField[] {
  if (!isObject(owner)) return [];
  return Object.keys(owner).flatMap((key) => {
    if (key === 'audio') return toField(owner, key, owner.text ?? owner.word ?? owner.label);
    if (key.endsWith('Audio')) return toField(owner, key, owner[key.replace(/Audio$/, '')]);
    return listPayloadFields(owner[key]);
  });
}

/** Accepts any payload, because an editor may have stored an invalid one. */
export function listAudioFields(step: StepRow): AudioField[] {
  const payload = isObject(step.payload) ? step.payload : {};
  const sentences = Array.isArray(payload.sentences) ? payload.sentences.filter(isObject) : undefined;
  return [
    ...toField(step, 'narrationAudio', payload.transcript ?? payload.prompt ?? payload.instruction),
    ...toField(
      step,
      'mediaUrl',
      sentences?.map(({ text }) => text).join('\n') ?? payload.transcript,
      sentences,
    ),
    ...listPayloadFields(payload),
  ];
}
