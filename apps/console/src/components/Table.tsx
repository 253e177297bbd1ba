import type { ReactNode } from 'react';

interface TableProps<Item> {
  items: Item[];
  /** Each column's cell, by its heading. */
  columns: Record<string, (item: Item) => ReactNode>;
}

export function Table<Item extends { id: string }>({ items, columns }: TableProps<Item>) {
  const cells = Object.entries(columns);
  return (
    <div tabIndex={0} className="overflow-x-auto rounded-2xl border border-line">
      <table className="w-full text-left text-sm">
        <thead className="bg-panel text-muted">
          <tr>
            {cells.map(([heading]) => (
              <th key={heading} scope="col" className="whitespace-nowrap px-4 py-3 font-medium">
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {items.map((item) => (
            <tr key={item.id} className="border-t border-line hover:bg-panel">
              {cells.map(([heading, cell]) => (
                <td key={heading} className="max-w-72 break-words px-4 py-3">
                  {cell(item)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
