import { Option } from 'commander';
import { describeColumnValues } from '../tables/cells.js';
import { DATE_ORDERS } from '../tables/dates.js';
import { importTable } from '../tables/importTable.js';
import { getTableFormat } from '../tables/formats.js';
import { writeTable } from '../tables/writeTable.js';
import { createCompanyAction } from './actions.js';

function describeColumns(columns) {
    const headerWidth = Math.max(...columns.map(column => column.header.length));
    const lines = columns.map(column => {
        const suffix = column.required ? ' (required)' : '';
        return `  ${column.header.padEnd(headerWidth)}  ${describeColumnValues(column)}${suffix}`;
    });
    return ['', 'Columns, in any order:', ...lines].join('\n');
}

function printImportSummary(output, summary, isDryRun) {
    const { created, updated, unchanged, ignoredHeaders, notes = [] } = summary;
    if (ignoredHeaders.length > 0) {
        output.printStatus(`Ignored unknown columns: ${ignoredHeaders.join(', ')}`);
    }
    notes.forEach(note => output.printLine(note));
    output.printLine(`${created} created, ${updated} updated, ${unchanged} unchanged.`);
    if (isDryRun) {
        output.printLine('Dry run: nothing was saved.');
    }
}

/**
 * Adds `import <file>` to parent, with the options that all imports share, and returns it so that
 * more options can be chained. `columns` and `uniqueKeys` are those of importTable, and so is
 * `applyRows(context, rows, {company, options, errors, forEachBatch})`.
 */
export function addImportCommand(parent, { description, columns, uniqueKeys, applyRows }) {
    async function runImport({ context, company, options, output, resolvePath }, file) {
        const summary = await importTable(context, resolvePath(file), {
            ...options,
            columns,
            uniqueKeys,
            applyRows: (transaction, rows, helpers) =>
                applyRows(transaction, rows, { ...helpers, company, options }),
            onProgress: (rowCount, totalRowCount) =>
                output.printStatus(`Processed ${rowCount} of ${totalRowCount} rows`),
        });
        printImportSummary(output, summary, options.dryRun);
    }

    return parent
        .command('import')
        .description(description)
        .argument('<file>', 'a .csv or .xlsx file')
        .option('--dry-run', 'check the file and report the result without saving it')
        .option('--encoding <name>', 'the encoding of a CSV file, such as windows-1252', 'utf-8')
        .addOption(
            new Option('--date-order <order>', 'how to read 03/04/2027').choices(DATE_ORDERS),
        )
        .option('--sheet <name>', 'the sheet to read, if several have these columns')
        .addHelpText('after', describeColumns(columns))
        .action(createCompanyAction(runImport));
}

/**
 * Adds `export <file>` to parent, and returns it so that more options can be chained.
 * `buildSheets({context, company, options, output})` returns the sheets of writeTable.
 */
export function addExportCommand(parent, { description, buildSheets }) {
    async function exportTable(invocation, file) {
        const { options, output, resolvePath } = invocation;
        // Refuses an unsupported extension before the queries run.
        getTableFormat(file);
        const sheets = await buildSheets(invocation);
        const writtenFiles = await writeTable(resolvePath(file), sheets, options);
        for (const { filePath, rowCount } of writtenFiles) {
            output.printLine(`Wrote ${rowCount} ${rowCount === 1 ? 'row' : 'rows'} to ${filePath}`);
        }
    }

    return parent
        .command('export')
        .description(description)
        .argument('<file>', 'the .csv or .xlsx file to write')
        .option('--overwrite', 'replace the file if it exists')
        .action(createCompanyAction(exportTable));
}
