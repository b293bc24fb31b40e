import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeAttemptPosition } from './attempt-merge';

test("merging two devices' lists keeps every step, the order of both lists and the further position", () => {
  const createDeviceArbitrary = (name) =>
    fc
      .record({ followUpIndexes: fc.array(fc.nat(6), { maxLength: 2 }), index: fc.nat(5) })
      .map(({ followUpIndexes, index }) => {
        const stepIds = [...'abcdef'];
        followUpIndexes.forEach((position, number) => stepIds.splice(position, 0, `${name}${number}`));
        return { stepIds, currentStep: index + 1, currentStepId: stepIds[index] };
      });
  const property = fc.property(createDeviceArbitrary('A'), createDeviceArbitrary('B'), (stored, update) => {
    const merged = mergeAttemptPosition(stored, update);
    for (const { stepIds, currentStepId } of [stored, update]) {
      expect(merged.stepIds.filter((id) => stepIds.includes(id))).toEqual(stepIds);
      expect(merged.currentStep).toBeGreaterThan(merged.stepIds.indexOf(currentStepId));
    }
    expect(merged.stepIds[merged.currentStep - 1]).toBe(merged.currentStepId);
    expect(mergeAttemptPosition(merged, update)).toEqual(merged);
  });
  fc.assert(property, { seed: 13 });
});

test('a follow-up that its answer appended moves to its position in the list that arrives later', () => {
  const stored = { stepIds: [...'abcf'], currentStep: 1 };
  const update = { stepIds: [...'afbc'], currentStep: 2 };
  expect(mergeAttemptPosition(stored, update)).toMatchObject(update);
});
