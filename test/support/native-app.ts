import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { createServices } from '@/lib/services';
import { createDisk, createMemoryFileCache, createMemoryStorage } from '../device/memory-adapters';
import { createNetwork } from '../device/network';
import { createSampleFamily } from '../stand-in/sample-family';
import { publishSampleLessons, SHARED_IMAGE_URL, toFixedUuid } from '../stand-in/sample-lessons';
import { createStandIn } from '../stand-in/stand-in';

const SKILL = { skillId: toFixedUuid(1), title: 'الجمع', subjectId: 'mathematics' };
/** The stand-in has no dashboard route. */
const DASHBOARD = {
  strengths: [{ ...SKILL, value: 0.9 }],
  needs: [{ ...SKILL, value: 0.3 }],
  week: Array.from({ length: 7 }, (_, index) => ({ date: `2027-01-0${index + 2}`, minutes: index })),
};

/** Compiles the app's stylesheet as Metro does for a phone. Without it, Jest ignores every class name. */
export function registerNativeStyles(platform: string): void {
  const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    cwd: path.join(__dirname, '../../mobile'),
    env: { ...process.env, NATIVEWIND_OS: platform },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
}

/** Returns a signed-out data layer, and a stand-in with one family, one child and one lesson of `steps`. */
export async function createAppScenario(steps: object[]) {
  const standIn = createStandIn();
  const [content] = publishSampleLessons(standIn.state, 1);
  content.lesson.textbookPageImage = SHARED_IMAGE_URL;
  content.steps = steps.map((step, index) => ({
    ...content.steps[0],
    id: toFixedUuid(index + 1),
    order: index + 1,
    ...step,
  }));

  const { session, children } = await createSampleFamily(standIn, [
    { firstName: 'ليلى', nickname: 'Falcon' },
  ]);
  const [child] = children;

  const disk = createDisk();
  const network = createNetwork(standIn, async (request) =>
    request.url.endsWith('/dashboard')
      ? { status: 200, bodyText: JSON.stringify({ data: DASHBOARD }) }
      : standIn.handleRequest(request),
  );
  const runOperation = async (operation) => operation();
  const services = createServices({
    apiUrl: 'http://localhost',
    storage: createMemoryStorage(disk, runOperation),
    fileCache: createMemoryFileCache(disk, runOperation, network.fetchMedia),
    httpAdapter: network.createHttpAdapter(runOperation),
  });
  return {
    ...content,
    services,
    family: standIn.state.sessions.get(session.token).family,
    child,
    childRecord: standIn.state.children.get(child.id),
  };
}
