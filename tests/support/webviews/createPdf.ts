import { createCipheriv, createHash, randomBytes } from 'node:crypto';

export interface PdfPage {
  /** Content stream operators, on a page that is 200 points wide. */
  content: string;
  /** Entries of the resource dictionary. `5 0 R` is the first of `PdfOptions.objects`. */
  resources?: string;
  height?: number;
}

interface PdfOptions {
  objects?: string[];
  password?: string;
}

export function createStreamObject(dictionaryEntries: string, data: Buffer): string {
  return `<< ${dictionaryEntries} /Length ${data.length} >>\nstream\n${data.toString('latin1')}\nendstream`;
}

/** Security handler revision 5 with the Identity filter: a password, but no encrypted streams. */
function createEncryptDictionary(password: string): string {
  const [validationSalt, keySalt] = [randomBytes(8), randomBytes(8)];
  const hashPassword = (salt: Buffer) =>
    createHash('sha256').update(password).update(salt).digest();
  const cipher = createCipheriv('aes-256-cbc', hashPassword(keySalt), Buffer.alloc(16));
  const key = cipher.setAutoPadding(false).update(randomBytes(32)).toString('hex');
  const hash = Buffer.concat([hashPassword(validationSalt), validationSalt, keySalt]).toString(
    'hex',
  );
  return `<< /Filter /Standard /V 5 /R 5 /Length 256 /P -4 /U <${hash}> /UE <${key}> /O <${hash}>
    /OE <${key}> /Perms <${'00'.repeat(16)}> /CF << >> /StmF /Identity /StrF /Identity >>`;
}

export function createPdf(pages: PdfPage[], { objects = [], password }: PdfOptions = {}): Buffer {
  const getPageId = (index: number) => 5 + objects.length + index;
  const pageReferences = pages.map((_, index) => `${getPageId(index)} 0 R`).join(' ');
  const bodies = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    password === undefined ? 'null' : createEncryptDictionary(password),
    ...objects,
    ...pages.map(
      ({ resources = '/Font << /F1 3 0 R >>', height = 300 }, index) =>
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 200 ${height}] /Resources << ${resources} >> /Contents ${getPageId(pages.length + index)} 0 R >>`,
    ),
    ...pages.map(({ content }) => createStreamObject('', Buffer.from(content, 'latin1'))),
  ];

  return serializePdf(bodies, password === undefined ? '' : '/Encrypt 4 0 R /ID [<00> <00>]');
}

/** Numbers `bodies` from 1. The first is the catalog. */
export function serializePdf(bodies: string[], trailerEntries = ''): Buffer {
  const parts = [
    '%PDF-1.7\n',
    ...bodies.map((body, index) => `${index + 1} 0 obj\n${body}\nendobj\n`),
  ];
  let offset = 0;
  const endOffsets = parts.map((part) => (offset += part.length));
  const crossReferences = endOffsets
    .slice(0, -1)
    .map((end) => `${String(end).padStart(10, '0')} 00000 n \n`);
  parts.push(
    `xref\n0 ${bodies.length + 1}\n0000000000 65535 f \n${crossReferences.join('')}`,
    `trailer\n<< /Size ${bodies.length + 1} /Root 1 0 R ${trailerEntries} >>\nstartxref\n${offset}\n%%EOF\n`,
  );
  return Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));
}
