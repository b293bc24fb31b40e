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

export function buildFillStep(overrides = {}) {
  return buildStep({
    type: 'fillBlanks',
    prompt: 'نُكْمِلُ الْكَلِمَةَ.',
    text: 'قَ☐☐',
    tiles: [...toItems({ a: 'لَ', b: 'مٌ' }), { id: 'c', text: 'دَ', feedback: 'هَذَا صَوْتُ الدَّالِ.' }],
    correctTileIds: [...'ab'],
    ...overrides,
  });
}

export function buildTapStep(overrides = {}) {
  return buildStep({
    type: 'tapTargets',
    prompt: 'أَيْنَ الْأَسْمَاءُ؟',
    layout: 'words',
    targets: [
      { id: 'a', text: 'ذَهَبَ', feedback: 'هَذَا فِعْلٌ.' },
      ...toItems({ b: 'الْوَلَدُ', c: 'إِلَى', d: 'الْمَدْرَسَةِ.' }),
    ],
    correctTargetIds: [...'bd'],
    ...overrides,
  });
}

const SOLIDS_PICTURE = { source: 'solid cube & solid sphere color red' };

export function buildRegionStep() {
  const targets = toItems({ 1: 'مكعب', 2: 'كرة' });
  return buildTapStep({
    prompt: 'أَيْنَ الْكُرَةُ؟',
    layout: 'regions',
    picture: SOLIDS_PICTURE,
    targets,
    correctTargetIds: ['2'],
  });
}

export function buildLabelStep() {
  return buildMatchStep({
    prompt: 'نُسَمِّي كُلَّ مُجَسَّمٍ.',
    layout: 'diagram',
    picture: SOLIDS_PICTURE,
    sourceItems: toItems({ a: 'مُكَعَّبٌ', b: 'كُرَةٌ', c: 'مَخْرُوطٌ' }),
    targetItems: toItems({ 1: 'مكعب', 2: 'كرة' }),
    correctPairs: [[...'a1'], [...'b2']],
  });
}

export function buildSortStep(overrides = {}) {
  return buildMatchStep({
    prompt: 'نُصَنِّفُ الْكَلِمَاتِ.',
    layout: 'groups',
    sourceItems: toItems({ a: 'قَلَمٌ', b: 'شَجَرَةٌ', c: 'يَلْعَبُ' }),
    targetItems: toItems({ x: 'اسْمٌ', y: 'فِعْلٌ' }),
    correctPairs: [[...'ax'], [...'bx'], [...'cy']],
    ...overrides,
  });
}

export function buildColumnStep(operation = 'addition', operands = ['357', '128']) {
  return buildStep({ type: 'columnArithmetic', prompt: 'نَجِدُ النَّاتِجَ.', operation, operands });
}

export function buildTracingStep(glyph = 'ب') {
  return buildStep({ type: 'tracing', prompt: 'نَكْتُبُ الْحَرْفَ.', glyph });
}
