import { randomInt, randomUUID } from 'node:crypto';

export const TEST_PASSWORD = 'correct-password';

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(baseUrl: string, token?: string) {
  /** Resolves with `{status, headers, data, error}` for any status. */
  async function sendRequest(method: string, path: string, body?: unknown) {
    const response = await fetch(baseUrl + path, {
      method: method.toUpperCase(),
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
      body: JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, ...(await response.json()) };
  }

  /** The returned function resolves with `data` and rejects on an error response. */
  const bindMethod = (method: string) => async (path: string, body?: unknown) => {
    const { status, data, error } = await sendRequest(method, path, body);
    if (error) throw new Error(`${method} ${path} failed with ${status} ${error.code}: ${error.message}`);
    return data;
  };

  return {
    sendRequest,
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}

export function buildChildRequest(overrides = {}) {
  return {
    firstName: 'سلمى',
    grade: 2,
    nickname: `${randomInt(1e5)} نجمة ${randomInt(1e5)}`,
    avatarId: 'avatar-1',
    ...overrides,
  };
}

export function buildAttemptRequest(childId: string, lessonId: string, overrides = {}) {
  const startedAt = new Date().toISOString();
  return { childId, lessonId, status: 'inProgress', currentStep: 1, minutes: 0, startedAt, ...overrides };
}

export function buildAnswer(stepId: string, answer: unknown, overrides = {}) {
  return { id: randomUUID(), stepId, answer, answeredAt: new Date().toISOString(), ...overrides };
}

export type TestFamily = Awaited<ReturnType<typeof createFamily>>;

/** Signs up a family with a unique email. */
export async function createFamily(baseUrl: string, overrides = {}) {
  const request = {
    email: `${randomUUID()}@example.test`,
    password: TEST_PASSWORD,
    displayName: 'أم يوسف',
    ...overrides,
  };
  const { token, family } = await createApiClient(baseUrl).post('/auth/signup', request);
  const api = createApiClient(baseUrl, token);

  return {
    id: family.id,
    email: request.email,
    password: request.password,
    token,
    api,
    createChild: (childOverrides = {}) => api.post('/children', buildChildRequest(childOverrides)),

    async startAttempt(childId: string, lessonId: string, attemptOverrides = {}) {
      const id = randomUUID();
      const attemptRequest = buildAttemptRequest(childId, lessonId, attemptOverrides);
      const update = (changes = {}) => api.put(`/attempts/${id}`, { ...attemptRequest, ...changes });
      await update();
      return {
        id,
        update,
        complete: (changes = {}) => update({ status: 'completed', ...changes }),
        /** Takes the results of `buildAnswer` and resolves with their statuses. */
        async sendAnswers(answers: unknown[], sentAt?: string): Promise<string[]> {
          const { results } = await api.post('/answers', { attemptId: id, answers, sentAt });
          return results.map(({ status }) => status);
        },
      };
    },
  };
}
