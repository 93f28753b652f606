import { Anchor, Table } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import classes from './DataTable.module.css';

export interface Column<T> {
  header: string;
  renderCell: (row: T) => ReactNode;
  align?: 'right';
  width?: number | string;
}

interface DataTableProps<T> {
  label: string;
  columns: Column<T>[];
  rows: T[];
  getRowId: (row: T) => string;
  /** When given, each row links to `${basePath}/${id}`. */
  basePath?: string;
}

export function DataTable<T>({
  label,
  columns,
  rows,
  getRowId,
  basePath,
}: DataTableProps<T>): ReactElement {
  return (
    <Table aria-label={label} layout="fixed" className={classes.table}>
      <Table.Thead>
        <Table.Tr>
          {columns.map(column => (
            <Table.Th key={column.header} ta={column.align} w={column.width}>
              {column.header}
            </Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map(row => (
          <Table.Tr key={getRowId(row)} className={basePath && classes.linkRow}>
            {columns.map((column, index) => (
              <Table.Td key={column.header} ta={column.align}>
                {basePath && index === 0 ? (
                  <Anchor
                    component={Link}
                    to={`${basePath}/${getRowId(row)}`}
                    className={classes.rowLink}
                    fz="sm"
                    fw={600}
                  >
                    {column.renderCell(row)}
                  </Anchor>
                ) : (
                  column.renderCell(row)
                )}
              </Table.Td>
            ))}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
