package table

import (
	"archive/zip"
	"bytes"
	"errors"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"

	"sheaf/server/internal/importer/problem"
)

const (
	maxUnpackedByteCount  = 200 << 20
	invalidWorkbookFormat = "is damaged or not an xlsx workbook (%v); save it as .xlsx or CSV"
)

type workbook struct {
	file          *excelize.File
	uses1904Dates bool
	isDateByStyle map[int]bool
}

func readWorkbook(location problem.Location, content []byte, sheetName string) ([]*Sheet, error) {
	sheets, err := readWorkbookSheets(location, content, sheetName)
	if _, isProblem := errors.AsType[*problem.List](err); err != nil && !isProblem {
		return nil, problem.New(location, invalidWorkbookFormat, err)
	}
	return sheets, err
}

func readWorkbookSheets(location problem.Location, content []byte, sheetName string) ([]*Sheet, error) {
	if err := checkUnpackedSize(location, content); err != nil {
		return nil, err
	}
	file, err := excelize.OpenReader(bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	defer file.Close()
	properties, err := file.GetWorkbookProps()
	if err != nil {
		return nil, err
	}
	book := workbook{file, properties.Date1904 != nil && *properties.Date1904, map[int]bool{}}

	names, err := book.selectSheetNames(location, sheetName)
	if err != nil {
		return nil, err
	}
	var sheets []*Sheet
	for _, name := range names {
		sheet := &Sheet{Location: problem.Location{File: location.File, Sheet: name}}
		for _, step := range []func(*Sheet) error{book.readRawValues, book.applyCellTypes, book.fillMergedCells} {
			if err := step(sheet); err != nil {
				return nil, err
			}
		}
		sheets = append(sheets, sheet)
	}
	return sheets, nil
}

// checkUnpackedSize reads only the archive's directory. archive/zip fails on an
// entry that is larger than the directory declares.
func checkUnpackedSize(location problem.Location, content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return err
	}
	remainingByteCount := uint64(maxUnpackedByteCount)
	for _, entry := range archive.File {
		if entry.UncompressedSize64 > remainingByteCount {
			return problem.New(location, "unpacks to more than %d MB; save the sheet on its own", maxUnpackedByteCount>>20)
		}
		remainingByteCount -= entry.UncompressedSize64
	}
	return nil
}

func (w workbook) selectSheetNames(location problem.Location, sheetName string) ([]string, error) {
	var visibleNames []string
	for _, name := range w.file.GetSheetList() {
		if sheetName != "" && strings.EqualFold(strings.TrimSpace(name), strings.TrimSpace(sheetName)) {
			return []string{name}, nil
		}
		isVisible, err := w.file.GetSheetVisible(name)
		if err != nil {
			return nil, err
		}
		if isVisible {
			visibleNames = append(visibleNames, name)
		}
	}
	if len(visibleNames) == 0 {
		return nil, errors.New("no visible sheet")
	}
	if sheetName != "" {
		return nil, problem.New(location, "has no sheet %q; its sheets are %q", sheetName, visibleNames)
	}
	return visibleNames, nil
}

// readRawValues ignores display formats, which round numbers and abbreviate dates.
func (w workbook) readRawValues(sheet *Sheet) error {
	rows, err := w.file.Rows(sheet.Location.Sheet)
	if err != nil {
		return err
	}
	defer rows.Close()
	cellCount := 0
	for rowNumber := 1; rows.Next(); rowNumber++ {
		values, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return err
		}
		cellCount += len(values)
		if err := sheet.checkCellCount(cellCount); err != nil {
			return err
		}
		sheet.appendRow(Row{Number: rowNumber, Cells: newTextCells(values)})
	}
	return rows.Error()
}

// fillMergedCells repeats a merged cell's value in each of its rows. Text that
// starts after column A also fills its columns, since it heads a group of them.
func (w workbook) fillMergedCells(sheet *Sheet) error {
	// A chart sheet has no rows, and GetMergeCells fails on it.
	if len(sheet.Rows) == 0 {
		return nil
	}
	mergedRanges, err := w.file.GetMergeCells(sheet.Location.Sheet, true)
	if err != nil {
		return err
	}
	columnCount := CountColumns(sheet.Rows)
	for _, merged := range mergedRanges {
		firstColumn, firstRow, startErr := excelize.CellNameToCoordinates(merged.GetStartAxis())
		lastColumn, lastRow, endErr := excelize.CellNameToCoordinates(merged.GetEndAxis())
		if err := errors.Join(startErr, endErr); err != nil {
			return err
		}
		rowIndex, found := slices.BinarySearchFunc(sheet.Rows, firstRow, func(row Row, number int) int { return row.Number - number })
		if !found {
			continue
		}
		cell := sheet.Rows[rowIndex].GetCell(firstColumn - 1)
		if firstColumn > 1 && !cell.IsNumber() && !cell.IsDate() {
			for columnIndex := firstColumn; columnIndex < min(lastColumn, columnCount); columnIndex++ {
				sheet.Rows[rowIndex].SetCell(columnIndex, cell)
			}
		}
		for ; cell.HasText() && rowIndex < len(sheet.Rows) && sheet.Rows[rowIndex].Number <= lastRow; rowIndex++ {
			sheet.Rows[rowIndex].SetCell(firstColumn-1, cell)
		}
	}
	return nil
}
