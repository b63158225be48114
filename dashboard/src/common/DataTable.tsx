import { Box, Table } from "@mantine/core";
import type { Key, ReactNode } from "react";

import classes from "./DataTable.module.css";

export interface Column<Row> {
  header: ReactNode;
  renderCell: (row: Row) => ReactNode;
  align?: "right";
  width?: number;
}

interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  getRowKey: (row: Row) => Key;
  /** Below this width, the table scrolls sideways. */
  minWidth?: number;
  maxHeight?: number;
  isRowHighlighted?: (row: Row) => boolean;
  /** A shortcut for the pointer. A cell must offer the same action to the keyboard. */
  onRowClick?: (row: Row) => void;
}

export function DataTable<Row>(props: DataTableProps<Row>) {
  const { label, columns, rows, getRowKey, minWidth, maxHeight, isRowHighlighted, onRowClick } =
    props;
  return (
    <Box className={classes.scroller} mah={maxHeight}>
      <Table
        aria-label={label}
        className={classes.table}
        miw={minWidth}
        verticalSpacing={9}
        stickyHeader
      >
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ header, align, width }, columnIndex) => (
              <Table.Th key={columnIndex} ta={align} w={width}>
                {header}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <Table.Tr
              key={getRowKey(row)}
              className={onRowClick && classes.clickableRow}
              mod={{ highlighted: isRowHighlighted?.(row) }}
              onClick={({ target }) => {
                if (!(target as Element).closest("a, button, input")) onRowClick?.(row);
              }}
            >
              {columns.map(({ renderCell, align }, columnIndex) => (
                <Table.Td key={columnIndex} ta={align}>
                  {renderCell(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Box>
  );
}
