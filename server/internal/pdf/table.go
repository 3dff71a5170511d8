package pdf

import (
	"cmp"
	"slices"
)

const (
	cellPaddingX = 7.0
	cellPaddingY = 3.5
	// A table with more columns continues below, repeating its first column.
	maxColumnCount = 8
	// A taller header is not repeated after a page break.
	maxRepeatedHeaderHeight = 80.0
)

// cell holds styled text whose line height is that of styleTable.
type cell []span

// table has a header in rows[0]. Each row has one cell per alignment.
type table struct {
	alignments []alignment
	rows       [][]cell
}

func newCell(text string, style textStyle) cell {
	return cell{{text: text, style: style}}
}

func newHeaderRow(titles ...string) []cell {
	row := make([]cell, len(titles))
	for index, title := range titles {
		row[index] = newCell(title, styleLabel)
	}
	return row
}

type column struct {
	align alignment
	cells [][]glyph
	width float64
}

func (c *canvas) layOutTable(content table, width float64) []block {
	columns := make([]column, len(content.alignments))
	for index, align := range content.alignments {
		columns[index].align = align
		for _, row := range content.rows {
			glyphs := c.measureGlyphs(row[index])
			columns[index].cells = append(columns[index].cells, glyphs)
			// The extra point keeps a rounding error from wrapping the widest cell.
			columns[index].width = max(columns[index].width, sumWidths(glyphs)+2*cellPaddingX+1)
		}
	}
	if len(columns) <= maxColumnCount {
		return c.layOutColumns(columns, width)
	}
	var blocks []block
	for otherColumns := range slices.Chunk(columns[1:], maxColumnCount-1) {
		blocks = append(blocks, c.layOutColumns(slices.Concat(columns[:1], otherColumns), width)...)
		blocks = append(blocks, newSpacer(paragraphGap)...)
	}
	return blocks
}

func (c *canvas) layOutColumns(columns []column, width float64) []block {
	fitColumns(columns, width)
	header := keepWithNext(c.layOutRow(columns, 0))
	for index, line := range header {
		header[index] = addUnderlay(line, func(x, y float64) { c.fillRectangle(x, y, width, line.height, 0, colorBackground) })
	}
	blocks := slices.Clone(header)
	for rowIndex := 1; rowIndex < len(columns[0].cells); rowIndex++ {
		row := c.layOutRow(columns, rowIndex)
		lastLine := row[len(row)-1]
		row[len(row)-1] = addUnderlay(lastLine, func(x, y float64) { c.drawHairline(x, y+lastLine.height, width) })
		blocks = append(blocks, row...)
	}
	if sumHeights(header) <= maxRepeatedHeaderHeight {
		for index := len(header); index < len(blocks); index++ {
			blocks[index].continuationHeader = header
		}
	}
	return blocks
}

// fitColumns scales the widths to a total of width. If they exceed it, narrow
// columns keep their width and the wide ones share the rest equally.
func fitColumns(columns []column, width float64) {
	narrowestFirst := make([]*column, len(columns))
	for index := range columns {
		narrowestFirst[index] = &columns[index]
	}
	slices.SortStableFunc(narrowestFirst, func(first, second *column) int { return cmp.Compare(first.width, second.width) })
	var usedWidth float64
	for index, column := range narrowestFirst {
		column.width = min(column.width, (width-usedWidth)/float64(len(columns)-index))
		usedWidth += column.width
	}
	for _, column := range narrowestFirst {
		column.width *= width / usedWidth
	}
}

// layOutRow returns one block per text line, so that a row can exceed a page.
func (c *canvas) layOutRow(columns []column, rowIndex int) []block {
	linesByColumn := make([][][]glyph, len(columns))
	lineCount := 1
	for index, column := range columns {
		linesByColumn[index] = wrapGlyphs(column.cells[rowIndex], column.width-2*cellPaddingX)
		lineCount = max(lineCount, len(linesByColumn[index]))
	}
	blocks := make([]block, lineCount)
	for lineIndex := range blocks {
		var paddingTop, paddingBottom float64
		if lineIndex == 0 {
			paddingTop = cellPaddingY
		}
		if lineIndex == lineCount-1 {
			paddingBottom = cellPaddingY
		}
		blocks[lineIndex] = block{height: paddingTop + styleTable.lineHeight + paddingBottom, draw: func(x, y float64) {
			for index, column := range columns {
				if lines := linesByColumn[index]; lineIndex < len(lines) {
					c.drawLine(lines[lineIndex], x+cellPaddingX, y+paddingTop+styleTable.lineHeight/2, column.width-2*cellPaddingX, column.align)
				}
				x += column.width
			}
		}}
	}
	return keepTogether(blocks)
}
