import writeExcelFile from 'write-excel-file/node';

const HEADER_STYLE = {
  fontWeight: 'bold',
  textColor: '#FFFFFF',
  backgroundColor: '#14406F',
  alignVertical: 'center',
  height: 24,
};

const CELL_BUILDERS = {
  // The format "@" keeps "=1+1" and "01020" as text after someone edits the cell.
  text: (value) => ({ type: String, value, format: '@' }),
  integer: (value) => ({ type: Number, value, format: '#,##0' }),
  percent: (value) => ({ type: Number, value: value / 100, format: '0%' }),
  amount: (value) => ({ type: Number, value: Number(value), format: '"$"#,##0.00' }),
  date: (value) => ({ type: Date, value: new Date(value), format: 'dd/mm/yyyy' }),
};

/** Writes the sheets that `createWorkbook` evaluated. It runs in a worker thread for large ones. */
export default function renderWorkbook(sheets) {
  return writeExcelFile(sheets.map(buildSheet)).toBuffer();
}

function buildSheet({ name, columns, valueBatches }) {
  const rows = valueBatches.flatMap((batch) => JSON.parse(batch));
  const headerCells = columns.map(({ header }) => ({ value: header, ...HEADER_STYLE }));
  const buildCell = (value, index) =>
    value === null ? null : CELL_BUILDERS[columns[index].type](value);
  return {
    sheet: name,
    data: [headerCells, ...rows.map((values) => values.map(buildCell))],
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: rows.length + 1, column: columns.length },
    },
    orientation: 'landscape',
  };
}
