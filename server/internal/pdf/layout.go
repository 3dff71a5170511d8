package pdf

import "slices"

// maxGroupHeight is the tallest group of blocks that moves to the next page as a
// whole. It bounds the blank space at the bottom of a page.
const maxGroupHeight = 360.0

// block is an unbreakable horizontal slice of the content, such as a text line.
type block struct {
	height float64
	// draw receives the top left corner. It is nil for a spacer, which is
	// omitted at the top of a page.
	draw         func(x, y float64)
	keepWithNext bool
	// continuationHeader precedes the block if the block starts a page.
	continuationHeader []block
}

func (b block) drawAt(x, y float64) {
	if b.draw != nil {
		b.draw(x, y)
	}
}

func newSpacer(height float64) []block {
	return []block{{height: height}}
}

func sumHeights(blocks []block) (height float64) {
	for _, block := range blocks {
		height += block.height
	}
	return height
}

func drawBlocks(blocks []block, x, y float64) {
	for _, block := range blocks {
		block.drawAt(x, y)
		y += block.height
	}
}

// keepWithNext concatenates parts and keeps them on one page with the block that follows.
func keepWithNext(parts ...[]block) []block {
	blocks := slices.Concat(parts...)
	for index := range blocks {
		blocks[index].keepWithNext = true
	}
	return blocks
}

// keepTogether concatenates parts and keeps them on one page.
func keepTogether(parts ...[]block) []block {
	blocks := keepWithNext(parts...)
	if len(blocks) > 0 {
		blocks[len(blocks)-1].keepWithNext = false
	}
	return blocks
}

// appendWithGap separates blocks from added by a spacer if both have content.
func appendWithGap(blocks []block, gap float64, added []block) []block {
	if len(blocks) > 0 && len(added) > 0 {
		blocks = append(blocks, block{height: gap, keepWithNext: blocks[len(blocks)-1].keepWithNext})
	}
	return append(blocks, added...)
}

func indentBlocks(blocks []block, indent float64) []block {
	indented := slices.Clone(blocks)
	for index, original := range blocks {
		indented[index].draw = func(x, y float64) { original.drawAt(x+indent, y) }
		indented[index].continuationHeader = indentBlocks(original.continuationHeader, indent)
	}
	return indented
}

// addUnderlay returns original with drawUnderlay drawn beneath it.
func addUnderlay(original block, drawUnderlay func(x, y float64)) block {
	combined := original
	combined.draw = func(x, y float64) {
		drawUnderlay(x, y)
		original.drawAt(x, y)
	}
	return combined
}

// joinColumns draws beside left as many of the indented right blocks as its
// height needs. The remaining ones follow, so that a page can break between them.
func joinColumns(left block, right []block) []block {
	besideCount := 0
	for besideCount < len(right) && sumHeights(right[:besideCount]) < left.height {
		besideCount++
	}
	joined := block{
		height:       max(left.height, sumHeights(right[:besideCount])),
		keepWithNext: besideCount > 0 && right[besideCount-1].keepWithNext,
		draw: func(x, y float64) {
			left.drawAt(x, y)
			drawBlocks(right[:besideCount], x, y)
		},
	}
	return append([]block{joined}, right[besideCount:]...)
}

// paginateBlocks distributes blocks over pages with the given content heights.
func paginateBlocks(blocks []block, firstPageHeight, otherPageHeight float64) [][]block {
	var pages [][]block
	var page []block
	freeHeight := firstPageHeight
	for index, current := range blocks {
		requiredHeight := current.height
		if isGroupStart := index == 0 || !blocks[index-1].keepWithNext; isGroupStart {
			requiredHeight = max(requiredHeight, measureGroup(blocks[index:]))
		}
		if requiredHeight > freeHeight && len(page) > 0 {
			pages = append(pages, page)
			page = slices.Clone(current.continuationHeader)
			freeHeight = otherPageHeight - sumHeights(page)
		}
		if current.draw != nil || len(page) > 0 {
			page = append(page, current)
			freeHeight -= current.height
		}
	}
	if len(page) > 0 {
		pages = append(pages, page)
	}
	return pages
}

// measureGroup returns the height of the leading group, at most maxGroupHeight.
func measureGroup(blocks []block) (height float64) {
	for _, block := range blocks {
		if height += block.height; !block.keepWithNext {
			break
		}
	}
	return min(height, maxGroupHeight)
}
