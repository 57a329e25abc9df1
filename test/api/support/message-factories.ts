export function postMessage(renter, fields = {}) {
  return renter.post('/support/messages').send({ text: 'Is the pass open?', ...fields });
}

export function postReply(staff, renter, fields = {}) {
  return staff
    .post(`/staff/threads/${renter.user.id}/messages`)
    .send({ text: 'Yes, since Monday.', ...fields });
}

export async function sendMessage(renter, fields = {}) {
  return (await postMessage(renter, fields).expect(200)).body;
}

export async function sendReply(staff, renter, fields = {}) {
  return (await postReply(staff, renter, fields).expect(200)).body;
}

export async function listMessages(renter) {
  return (await renter.get('/support/messages').expect(200)).body.items;
}

/** Follows `nextCursor` to the end, and returns the items of each page. */
export async function listPages(client, path: string) {
  const pages: { id: string; text: string }[][] = [];
  let cursor;
  do {
    const { body } = await client.get(path).query({ cursor }).expect(200);
    pages.push(body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return pages;
}
