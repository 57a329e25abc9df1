import { createRenter } from '../factories';

/** `client` defaults to a staff member. */
export interface ValidRequest {
  client?: object;
  id?: string;
  query?: object;
  body?: object;
}

/** By route, a function that creates new records and returns a request for them that succeeds. */
export type RequestBuilders = Record<string, (staff) => ValidRequest | Promise<ValidRequest>>;

export const PROFILE = { name: 'Sample renter A', dateOfBirth: '1995-04-20' };
export const DATES = { from: '2027-06-10', to: '2027-06-13' };

export const postJson = async (client, url: string, body: object) =>
  (await client.post(url).send(body).expect(200)).body;

export async function createThread(staff) {
  const renter = await createRenter();
  const { id } = renter.user;
  const question = await postJson(renter, '/support/messages', { text: 'Is the pass open?' });
  const answer = await postJson(staff, `/staff/threads/${id}/messages`, { text: 'Yes.' });
  return { renter, id, question, answer };
}
