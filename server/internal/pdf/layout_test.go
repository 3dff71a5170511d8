package pdf

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newBlocks(heights ...float64) []block {
	blocks := make([]block, len(heights))
	for index, height := range heights {
		blocks[index] = block{height: height, draw: func(float64, float64) {}}
	}
	return blocks
}

func computePageHeights(parts ...[]block) []float64 {
	var heights []float64
	for _, page := range paginateBlocks(slices.Concat(parts...), 600, 700) {
		heights = append(heights, sumHeights(page))
	}
	return heights
}

func TestPaginateBlocks_MovesGroupToNextPage(t *testing.T) {
	assert.Equal(t, []float64{500, 120}, computePageHeights(newBlocks(500), keepTogether(newBlocks(60, 60))))
}

func TestPaginateBlocks_SplitsGroupAboveMaxGroupHeight(t *testing.T) {
	assert.Equal(t, []float64{500, 400}, computePageHeights(newBlocks(300), keepWithNext(newBlocks(200, 200, 200))))
}

func TestPaginateBlocks_OmitsSpacerAtPageBreak(t *testing.T) {
	assert.Equal(t, []float64{590, 695}, computePageHeights(newSpacer(20), newBlocks(590), newSpacer(20), newBlocks(695), newSpacer(20)))
}

func TestWrapGlyphs_FitsWidthAndKeepsEveryLetter(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	alphabet := []rune("Wiiaaeeé€—   \n")
	isWhitespace := func(glyph glyph) bool { return glyph.character == ' ' || glyph.character == '\n' }
	c := newCanvas()
	for range 200 {
		text := make([]rune, random.IntN(300))
		for index := range text {
			text[index] = alphabet[random.IntN(len(alphabet))]
		}
		glyphs, maxWidth := c.measureGlyphs([]span{{text: string(text), style: styleBody}}), 12+random.Float64()*100

		lines := wrapGlyphs(glyphs, maxWidth)

		for _, line := range lines {
			require.LessOrEqual(t, sumWidths(line), maxWidth)
		}
		wrappedLetters := slices.DeleteFunc(slices.Concat(lines...), isWhitespace)
		require.True(t, slices.Equal(slices.DeleteFunc(glyphs, isWhitespace), wrappedLetters), "letters of %q changed", string(text))
	}
}

func TestFitColumns_ShrinksOnlyWideColumns(t *testing.T) {
	columns := []column{{width: 900}, {width: 40}, {width: 600}}

	fitColumns(columns, 500)

	assert.Equal(t, []column{{width: 230}, {width: 40}, {width: 230}}, columns)
}
