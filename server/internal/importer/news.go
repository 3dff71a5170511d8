package importer

import (
	"fmt"
	"strings"

	"sheaf/server/internal/importer/table"
	"sheaf/server/internal/oapi"
)

var newsFormat = recordFormat{sheetFlag: "--sheet", fields: []recordField{
	{name: "commodities", aliases: []string{"commodity", "commoditycode", "commoditycodes"}, isRequired: true},
	{name: "published_at", aliases: []string{"published", "date", "datum"}, isRequired: true},
	{name: "headline", aliases: []string{"title", "titel"}, isRequired: true},
	{name: "source", aliases: []string{"quelle"}, isRequired: true},
	{name: "url", aliases: []string{"link"}, isRequired: true},
	{name: "assessment", isRequired: true},
	{name: "rationale", isRequired: true},
}}

var newsColumnsByProperty = map[string]string{
	"commodityCodes": "commodities", "publishedAt": "published_at", "headline": "headline",
	"source": "source", "url": "url", "assessment": "assessment", "rationale": "rationale",
}

// ReadNews reads news items from a .json file, a CSV file or an xlsx workbook.
func ReadNews(path string, options Options) (*Batch, error) {
	if isJSONFile(path) {
		return readJSONBatch(path, options.Encoding, "items", nil)
	}
	sheets, err := table.ReadSheets(path, options.Sheet, options.Encoding)
	if err != nil {
		return nil, err
	}
	records, err := newsFormat.findTable(sheets)
	if err != nil {
		return nil, err
	}
	reader := cellReader{options: options}
	records.checkRows(&reader.problems, "commodities", "published_at", "url", "assessment")
	timestamps := reader.readTimestamps(records.selectCells("published_at"))
	if err := reader.problems.Err(); err != nil {
		return nil, err
	}

	var batch oapi.NewsBatch
	sources := sourceMap{}
	for index, row := range records.rows {
		batch.Items = append(batch.Items, oapi.NewsItemInput{
			CommodityCodes: mapSlice(splitList(records.getText(row, "commodities"), ",;|/\n"), NormalizeCommodityCode),
			PublishedAt:    *timestamps[index],
			Headline:       records.getText(row, "headline"),
			Source:         records.getText(row, "source"),
			URL:            records.getText(row, "url"),
			Assessment:     oapi.Assessment(strings.ToLower(records.getText(row, "assessment"))),
			Rationale:      records.getText(row, "rationale"),
		})
		records.mapFields(sources, fmt.Sprintf("items[%d]", index), row, newsColumnsByProperty)
	}
	return newBatch(path, batch, sources, records.ignoredHeaders)
}

func splitList(text, separators string) []string {
	return strings.FieldsFunc(text, func(character rune) bool { return strings.ContainsRune(separators, character) })
}
