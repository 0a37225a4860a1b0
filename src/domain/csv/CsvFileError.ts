type FileProblem =
  | 'empty'
  | 'encoding'
  | 'noHeader'
  | 'noRows'
  | 'secondTable'
  | 'tooLarge'
  | 'tooManyRows'
  | 'unbalancedQuote'
  | 'unreadable'
  | 'workbook';

/** A problem that prevents the import of a whole file. */
export class CsvFileError extends Error {
  readonly problem: FileProblem;
  readonly rowNumber: number | undefined;

  constructor(problem: FileProblem, rowNumber?: number) {
    const location = rowNumber === undefined ? '' : ` at rowNumber ${rowNumber}`;
    super(`The CSV file cannot be imported: problem is ${problem}${location}`);
    this.problem = problem;
    this.rowNumber = rowNumber;
  }
}
