import { refuse } from './data-faults';

type DecimalMark = '.' | ',';

const WRITTEN_WITH: Record<DecimalMark, RegExp> = {
  '.': /^[-+]?(\d+|[1-9]\d{0,2}(,\d{2,3})*,\d{3}|(?=\.\d))(\.\d*)?(e[-+]?\d+)?$/i,
  ',': /^[-+]?(\d+|[1-9]\d{0,2}(\.\d{3})+|(?=,\d))(,\d*)?(e[-+]?\d+)?$/i,
};
const MARKS = ['.', ','] as const;

function bare(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/(?<=\d)[\s'’](?=\d{3})/g, '')
    .replace(/^[−–]/, '-');
}

function marksThatFit(text: string): DecimalMark[] {
  return MARKS.filter(mark => WRITTEN_WITH[mark].test(bare(text)));
}

function valueOf(text: string, mark: DecimalMark): number {
  return Number(
    bare(text)
      .replaceAll(mark === '.' ? ',' : '.', '')
      .replace(',', '.'),
  );
}

export type NumberReader = (text: string, column: string) => number;

/** Reads the numbers of one table. Its other numbers settle whether "1,500" is 1500 or 1.5. */
export function createNumberReader(numbers: readonly (string | undefined)[]): NumberReader {
  const proven = new Set(
    numbers.map(text => marksThatFit(text ?? '')).flatMap(fit => (fit.length === 1 ? fit : [])),
  );
  return (text, column) => {
    const fit = marksThatFit(text);
    const marks = fit.length > 1 && proven.size === 1 ? [...proven] : fit;
    const [value, other = value] = marks.map(mark => valueOf(text, mark));
    if (value === undefined || !Number.isFinite(value)) {
      refuse(`${column} "${text}" is not a number.`);
    }
    return value === other
      ? value
      : refuse(
          `${column} "${text}" could be ${value} or ${other}. Write it without a thousands mark, or with another decimal.`,
        );
  };
}

/** A latitude or longitude, in which a comma or a point can only be the decimal mark. */
export function readDegrees(text: string, column: string): number {
  const plain = bare(text).replace(',', '.').replace(/\s*°$/, '');
  return /^[-+]?\d+(\.\d+)?(e[-+]?\d\d?)?$/i.test(plain)
    ? Number(plain)
    : refuse(`${column} "${text}" is not a number of degrees, such as 41.8986.`);
}
