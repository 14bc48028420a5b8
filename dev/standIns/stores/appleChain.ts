/** A home-made certificate chain, marked as Apple's library expects, and made anew at each start. */
import { generateKeyPairSync, sign, type KeyObject } from 'node:crypto';
import { CompactSign } from 'jose';
import jsrsasign from 'jsrsasign';

export interface AppleChain {
  root: Buffer;
  sign: (payload: object) => Promise<string>;
}

interface Holder {
  name: string;
  privateKey: KeyObject;
  certificate: Buffer;
}

const AUTHORITY = { extname: 'basicConstraints', cA: true };
const INTERMEDIATE_MARK = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARK = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };

function certify(name: string, ext: { extname: string }[], issuer?: Holder): Holder {
  const { Certificate, TBSCertificate } = jsrsasign.KJUR.asn1.x509;
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const content = {
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '22000101000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }).toString(),
    sigalg: 'SHA256withECDSA',
    ext,
  };
  const unsigned = Buffer.from(new TBSCertificate(content).getEncodedHex(), 'hex');
  const sighex = sign('sha256', unsigned, issuer?.privateKey ?? privateKey).toString('hex');
  const signed = new Certificate({ ...content, sighex });
  return { name, privateKey, certificate: Buffer.from(signed.getEncodedHex(), 'hex') };
}

export function makeAppleChain(): AppleChain {
  const root = certify('Local store root', [AUTHORITY]);
  const intermediate = certify('Local store intermediate', [AUTHORITY, INTERMEDIATE_MARK], root);
  const leaf = certify('Local store signer', [LEAF_MARK], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    root: root.certificate,
    sign: (payload) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
