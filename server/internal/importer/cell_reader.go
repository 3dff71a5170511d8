package importer

import (
	"strings"

	"sheaf/server/internal/importer/inputfile"
	"sheaf/server/internal/importer/notation"
	"sheaf/server/internal/importer/problem"
	"sheaf/server/internal/importer/table"
)

// cellRange holds the cells that share a date order or a decimal separator.
type cellRange struct {
	cells  []table.Cell
	locate func(index int) problem.Location
}

// cellReader converts cells to values, and collects the problems. Its read
// methods return one entry per cell, which is nil for a missing or invalid value.
type cellReader struct {
	options  Options
	problems problem.List
}

// reportCell names an undecodable character or a formula, if the cell has one,
// as the cause instead of message.
func (r *cellReader) reportCell(location problem.Location, message string) {
	if inputfile.IsUndecodable(location.Value) {
		message = inputfile.UndecodableMessage
	} else if strings.HasPrefix(location.Value, "=") {
		message = "is a formula without a saved result; open the file in Excel and save it"
	}
	r.problems.Add(location, "%s", message)
}

func (r *cellReader) parseNumbers(source cellRange, allowsPercent bool) []notation.Number {
	numbers := make([]notation.Number, len(source.cells))
	for index, cell := range source.cells {
		switch number, isNumber := cell.ParseNumber(); {
		case isNumber && number.IsPercent && !allowsPercent:
			r.reportCell(source.locate(index), "must not be a percentage")
		case isNumber:
			numbers[index] = number
		case !notation.IsMissing(cell.Text):
			r.reportCell(source.locate(index), "is not a number")
		}
	}
	return numbers
}

func (r *cellReader) readNumbers(source cellRange, allowsPercent bool) []*float64 {
	return r.resolveNumbers(source, r.parseNumbers(source, allowsPercent))
}

func (r *cellReader) resolveNumbers(source cellRange, numbers []notation.Number) []*float64 {
	separator := convention[notation.DecimalSeparator]{flag: "--decimal-separator", value: r.options.DecimalSeparator}
	if separator.value == "" {
		if index := inferConvention(&separator, source, numbers, notation.DecimalPoint, notation.DecimalComma); index >= 0 {
			withPoint, _ := numbers[index].Resolve(notation.DecimalPoint)
			withComma, _ := numbers[index].Resolve(notation.DecimalComma)
			r.problems.Add(source.locate(index),
				`no value in this column shows the decimal separator; pass --decimal-separator "." for %v or --decimal-separator "," for %v`,
				withPoint, withComma)
		}
	}
	return applyConvention(&r.problems, separator, source, numbers)
}
