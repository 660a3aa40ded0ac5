import {generateKeyPairSync, sign} from 'node:crypto';
import jsrsasign from 'jsrsasign';

const PEM = {
  publicKeyEncoding: {type: 'spki', format: 'pem'},
  privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
} as const;

export const ecKeys = () =>
  generateKeyPairSync('ec', {namedCurve: 'P-256', ...PEM});
export const rsaKeys = () =>
  generateKeyPairSync('rsa', {modulusLength: 2048, ...PEM});

export function signJwt(header: object, payload: object, key: string) {
  const text = [header, payload]
    .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(text), {
    key,
    dsaEncoding: 'ieee-p1363',
  });
  return `${text}.${signature.toString('base64url')}`;
}

function certify(name: string, marker?: string, issuer?) {
  const keys = ecKeys();
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: {int: 1},
    subject: {str: `/CN=${name}`},
    issuer: {str: `/CN=${issuer?.name ?? name}`},
    notbefore: '200101000000Z',
    notafter: '20990101000000Z',
    sbjpubkey: keys.publicKey,
    sigalg: 'SHA256withECDSA',
    cakey: (issuer ?? keys).privateKey,
    ext: [
      {extname: 'basicConstraints', cA: true},
      ...(marker ? [{extname: marker, extn: '0500'}] : []),
    ],
  });
  return {name, ...keys, der: Buffer.from(certificate.tohex(), 'hex')};
}

/** A fresh chain in the shape of the App Store's: a root, and two certificates with its marker extensions. */
export function signingAuthority() {
  const root = certify('Test root');
  const middle = certify('Test middle', '1.2.840.113635.100.6.2.1', root);
  const leaf = certify('Test leaf', '1.2.840.113635.100.6.11.1', middle);
  const x5c = [leaf, middle, root].map(each => each.der.toString('base64'));
  return {
    root: root.der,
    sign: (payload: object) =>
      signJwt({alg: 'ES256', x5c}, payload, leaf.privateKey),
  };
}
