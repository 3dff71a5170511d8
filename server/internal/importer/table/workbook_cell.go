package table

import (
	"math"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"
	"github.com/xuri/nfp"
)

// applyCellTypes distinguishes the raw values that look alike: numbers, dates,
// booleans and numbers stored as text.
func (w workbook) applyCellTypes(sheet *Sheet) error {
	for _, row := range sheet.Rows {
		for columnIndex, cell := range row.Cells {
			reference, err := excelize.CoordinatesToCellName(columnIndex+1, row.Number)
			if err != nil {
				return err
			}
			if row.Cells[columnIndex], err = w.convertCell(sheet.Location.Sheet, reference, cell); err != nil {
				return err
			}
		}
	}
	return nil
}

func (w workbook) convertCell(sheetName, reference string, cell Cell) (Cell, error) {
	value, isFinite := parseFiniteFloat(cell.Text)
	if cell.HasText() && !isFinite {
		return cell, nil
	}
	cellType, err := w.file.GetCellType(sheetName, reference)
	switch {
	case err != nil:
		return cell, err
	case cellType == excelize.CellTypeBool:
		return Cell{Text: strings.ToUpper(strconv.FormatBool(value != 0))}, nil
	case cellType != excelize.CellTypeNumber && cellType != excelize.CellTypeUnset:
		return cell, nil
	case !cell.HasText():
		// A formula that was saved without its result must not pass as a missing value.
		formula, err := w.file.GetCellFormula(sheetName, reference)
		if formula != "" {
			cell.Text = "=" + formula
		}
		return cell, err
	}

	isDate, err := w.hasDateFormat(sheetName, reference)
	if err != nil || !isDate || value < 0 {
		return Cell{Text: strconv.FormatFloat(value, 'f', -1, 64), IsNumeric: true}, err
	}
	timestamp, err := excelize.ExcelDateToTime(value, w.uses1904Dates)
	layout := time.DateTime
	if value < 1 {
		layout = time.TimeOnly
	}
	return Cell{Text: strings.TrimSuffix(timestamp.Round(time.Second).Format(layout), " 00:00:00")}, err
}

func parseFiniteFloat(text string) (float64, bool) {
	value, err := strconv.ParseFloat(text, 64)
	return value, err == nil && !math.IsNaN(value) && !math.IsInf(value, 0)
}

func (w workbook) hasDateFormat(sheetName, reference string) (bool, error) {
	styleID, err := w.file.GetCellStyle(sheetName, reference)
	// A workbook without a style sheet has only the default style 0.
	if err != nil || styleID == 0 {
		return false, err
	}
	if _, isCached := w.isDateByStyle[styleID]; !isCached {
		style, err := w.file.GetStyle(styleID)
		if err != nil {
			return false, err
		}
		w.isDateByStyle[styleID] = isDateStyle(style)
	}
	return w.isDateByStyle[styleID], nil
}

func isDateStyle(style *excelize.Style) bool {
	if style.CustomNumFmt == nil {
		// The built-in date and time formats of ECMA-376.
		id := style.NumFmt
		return (14 <= id && id <= 22) || (27 <= id && id <= 36) || (45 <= id && id <= 47) || (50 <= id && id <= 58)
	}
	parser := nfp.NumberFormatParser()
	return slices.ContainsFunc(parser.Parse(*style.CustomNumFmt), func(section nfp.Section) bool {
		return slices.ContainsFunc(section.Items, func(token nfp.Token) bool { return token.TType == nfp.TokenTypeDateTimes })
	})
}
