const toItems = (texts: Record<string, string>) => Object.entries(texts).map(([id, text]) => ({ id, text }));

function buildStep(payload: object) {
  return { kind: 'question', payload: { hint: 'نَعُدُّ مِنْ جَدِيدٍ.', ...payload } };
}

export function buildNumericStep(overrides = {}) {
  return buildStep({ type: 'numericInput', prompt: 'كَمْ نَاتِجُ 7 × 8؟', correctValue: '56', ...overrides });
}

export function buildOrderStep(overrides = {}) {
  return buildStep({
    type: 'dragOrder',
    prompt: 'نُرَتِّبُ تَصَاعُدِيًّا.',
    items: toItems({ a: '1/4', b: '1/2', c: '3' }),
    correctOrder: [...'abc'],
    ...overrides,
  });
}

export function buildMatchStep(overrides = {}) {
  return buildStep({
    type: 'tapMatch',
    prompt: 'نَصِلُ كُلَّ عَمَلِيَّةٍ بِنَاتِجِهَا.',
    sourceItems: toItems({ a: '1 + 1', b: '5 − 2', c: '2^2' }),
    targetItems: toItems({ x: '2', y: '3', z: '4' }),
    correctPairs: [[...'ax'], [...'by'], [...'cz']],
    ...overrides,
  });
}
