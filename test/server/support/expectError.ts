export function expectError(response, status, code) {
  expect({ status: response.status, ...response.data }).toMatchObject({
    status,
    error: code,
    message: expect.any(String),
  });
}
