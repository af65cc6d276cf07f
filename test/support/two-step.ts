import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

/** Reads the secret from the QR code's pixels, as an authenticator's camera does. */
export async function scanSetupSecret(page) {
  const image = page.getByRole('img', { name: 'QR code of your setup key' });
  const { data, width, height } = PNG.sync.read(await image.screenshot());
  return new URL(decodeQrCode(data, width, height).data).searchParams.get('secret');
}

export async function countSessions(api, { session }) {
  const rows = await api.queryRows('select from sessions where account_id = $1', [session.user.id]);
  return rows.length;
}
