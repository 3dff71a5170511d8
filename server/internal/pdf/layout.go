package pdf

import "slices"

const (
	// maxGroupHeight is the tallest group of blocks that moves to the next page
	// as a whole. It bounds the blank space at the bottom of a page.
	maxGroupHeight = 420.0
	// minSplitHeight is the shortest first part of a taller group.
	minSplitHeight = 100.0
)

// block is an unbreakable horizontal slice of the content, such as a text line.
type block struct {
	height float64
	// draw receives the top left corner. It is nil for a spacer, which is
	// omitted at a page break.
	draw         func(x, y float64)
	keepWithNext bool
	startsPage   bool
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

// keepTogether concatenates parts and keeps them on one page, unless they exceed
// maxGroupHeight.
func keepTogether(parts ...[]block) []block {
	blocks := slices.Concat(parts...)
	if sumHeights(blocks) <= maxGroupHeight {
		for index := range blocks {
			blocks[index].keepWithNext = index < len(blocks)-1
		}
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
		if original.draw != nil {
			indented[index].draw = func(x, y float64) { original.draw(x+indent, y) }
		}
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

// decorateFirstBlock pads blocks to minHeight and adds drawUnderlay to the first.
func decorateFirstBlock(blocks []block, minHeight float64, drawUnderlay func(x, y float64)) []block {
	if missingHeight := minHeight - sumHeights(blocks); missingHeight > 0 {
		blocks = append(blocks, newSpacer(missingHeight)...)
	}
	blocks[0] = addUnderlay(blocks[0], drawUnderlay)
	return blocks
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
		if isSpacer := current.draw == nil; isSpacer && (len(page) == 0 || current.height > freeHeight) {
			continue
		}
		if (current.startsPage || requiredHeight > freeHeight) && len(page) > 0 {
			pages = append(pages, page)
			page = slices.Clone(current.continuationHeader)
			freeHeight = otherPageHeight - sumHeights(page)
		}
		page = append(page, current)
		freeHeight -= current.height
	}
	return append(pages, page)
}

// measureGroup returns the free height that the leading group needs to start on a page.
func measureGroup(blocks []block) (height float64) {
	for _, block := range blocks {
		if height += block.height; !block.keepWithNext {
			break
		}
	}
	if height > maxGroupHeight {
		return minSplitHeight
	}
	return height
}
