import { transformSync } from '@babel/core';
import { expect, it } from '@jest/globals';

const compile = (code, filename) => transformSync(code, { filename }).code;

it('lets no setting but the server address into a phone bundle', () => {
  const secret = "import { TOKEN_SECRET } from '@env'; send(TOKEN_SECRET);";
  const address =
    "import { PLINTHBOOK_SERVER_URL } from '@env'; send(PLINTHBOOK_SERVER_URL);";

  expect(compile(address, 'src/native/serverUrl.ts')).not.toContain('@env');
  expect(() => compile(secret, 'src/native/serverUrl.ts')).toThrow('allowlist');
  // Left as an import, which Metro can't resolve.
  expect(compile(secret, 'src/native/other.ts')).toContain('@env');
});
