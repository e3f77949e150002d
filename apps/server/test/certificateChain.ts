import { generateKeyPairSync, sign } from 'node:crypto';

import { SignJWT } from 'jose';
import { KJUR } from 'jsrsasign';

const CA_EXTENSION = { extname: 'basicConstraints', cA: true };
const ASN1_NULL = '0500';
const APPLE_INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: ASN1_NULL };
const APPLE_LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: ASN1_NULL };

/** Generates a root, an intermediate and a leaf certificate with the extensions that Apple's have. */
export function createCertificateChain(ocspUrl) {
  const ocspExtension = { extname: 'authorityInfoAccess', array: [{ ocsp: ocspUrl }] };
  const root = issueCertificate('Root', [CA_EXTENSION]);
  const intermediate = issueCertificate(
    'Intermediate',
    [CA_EXTENSION, APPLE_INTERMEDIATE_EXTENSION, ocspExtension],
    root,
  );
  const leaf = issueCertificate('Leaf', [APPLE_LEAF_EXTENSION, ocspExtension], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    rootCertificate: root.certificate,
    signPayload: (payload) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}

/** The certificate is self-signed if `issuer` is omitted. */
function issueCertificate(commonName, extensions, issuer) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subject = { str: `/CN=${commonName}` };
  const fields = {
    serial: { int: 1 },
    subject,
    issuer: issuer?.subject ?? subject,
    notbefore: '200101000000Z',
    notafter: '490101000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
  };
  // jsrsasign's own ECDSA takes seconds under Jest.
  const unsignedBytes = Buffer.from(new KJUR.asn1.x509.TBSCertificate(fields).tohex(), 'hex');
  const signature = sign('sha256', unsignedBytes, issuer?.privateKey ?? privateKey);
  const certificate = new KJUR.asn1.x509.Certificate({
    ...fields,
    sighex: signature.toString('hex'),
  });
  return { subject, privateKey, certificate: Buffer.from(certificate.tohex(), 'hex') };
}
