import { writeTemporaryFile } from '../../tests/support/temporaryFiles';
import { parseNumberCell, readCsvRows } from './csv';

describe('readCsvRows', () => {
  it.each([
    ['a byte order mark', '\uFEFFcode,name\n01,Oats\n'],
    ['CRLF line endings', 'code,name\r\n01,Oats\r\n'],
    ['mixed line endings', 'code,name\r\n01,Oats\n\n'],
    ['empty rows', 'code,name\n\n  \n,\n01,Oats\n'],
    ['padded cells', 'code , name\n01 , Oats\n'],
    ['reordered and extra columns', 'Name,note,CODE\nOats,x,01\n'],
  ])('reads a file with %s', (_kind, content) => {
    expect(readCsvRows(writeTemporaryFile(content), ['code', 'name'])).toEqual([
      { code: '01', name: 'Oats' },
    ]);
  });

  it.each([
    ['code;name\n01;Oats\n', 'has no column "code"'],
    ['code,name\n', 'has no rows'],
    ['code,name\n01\n', 'on line 2'],
    [
      Buffer.from('code,name\n01,Crème\n', 'latin1'),
      'is not comma-separated UTF-8',
    ],
  ])('names the fault in malformed file %#', (content, expectedMessage) => {
    expect(() =>
      readCsvRows(writeTemporaryFile(content), ['code', 'name']),
    ).toThrow(expectedMessage);
  });
});

describe('parseNumberCell', () => {
  it('reads an empty cell as missing', () => {
    expect(parseNumberCell('', 'fat')).toBeNull();
  });

  it.each(['1,5', '-1', '12 g'])(
    'names the cell and the value "%s" in its error',
    text => {
      expect(() => parseNumberCell(text, 'fat')).toThrow(
        `fat must be a non-negative number such as 12.5, got "${text}"`,
      );
    },
  );
});
