import type { StandIn } from './stand-in';

export const CREDENTIALS = { email: 'parent@example.test', password: 'test-password' };

/** Signs up with `CREDENTIALS` and adds one grade 1 child for each of `profiles`. */
export async function createSampleFamily(
  standIn: StandIn,
  profiles: { firstName: string; nickname: string }[],
) {
  async function postJson(url: string, body: object, authorization?: string) {
    const request = { method: 'POST', url, authorization, bodyText: JSON.stringify(body) };
    return JSON.parse((await standIn.handleRequest(request)).bodyText).data;
  }
  const session = await postJson('/auth/signup', { ...CREDENTIALS, displayName: 'Parent' });
  const children = await Promise.all(
    profiles.map((profile) =>
      postJson('/children', { ...profile, grade: 1, avatarId: 'avatar-1' }, session.token),
    ),
  );
  return { session, children };
}
