package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/oapi"
)

func (f *marketFixture) postReaction(driver string, shockPct float64) *apitest.Response {
	return f.client.Post("/reaction", oapi.ReactionRequest{CommodityCode: "WHEAT", Driver: driver, ShockPct: shockPct})
}

func TestReaction_ShiftsLatestForecast(t *testing.T) {
	f := newMarketFixture(t)
	input := newWheatForecast(-7, 200)
	id := f.publishForecast(input)

	result := apitest.Decode[oapi.ReactionResult](f.postReaction("energy costs", 20))

	assert.Equal(t, []any{id, "Energy costs", 9.5}, []any{result.ForecastID, result.Driver, result.FullEffectPct})
	assert.Equal(t, input.Path, result.Baseline)
	assert.Equal(t, input.Bands, result.Bands)
	assert.InDelta(t, 209.33, result.Shifted[3].P50, 0.005)
	assert.Equal(t, []oapi.ReactionHorizon{
		{HorizonWeeks: 4, Date: input.Path[3].Date, Baseline: 200, Shifted: 209.33, Difference: 9.33, DifferencePct: 4.7},
		{HorizonWeeks: 12, Date: input.Path[11].Date, Baseline: 200, Shifted: 216.61, Difference: 16.61, DifferencePct: 8.3},
		{HorizonWeeks: 26, Date: input.Path[25].Date, Baseline: 200, Shifted: 218.87, Difference: 18.87, DifferencePct: 9.4},
	}, result.Horizons)
}

func TestReaction_ComparesDriversThatHaveParameters(t *testing.T) {
	f := newMarketFixture(t)
	input := newWheatForecast(0, 200)
	input.Horizons = []int{12}
	f.publishForecast(input)

	result := apitest.Decode[oapi.ReactionResult](f.postReaction("Stocks", -50))

	assert.Equal(t, []oapi.DriverEffect{
		{Driver: "Energy costs", HorizonWeeks: 12, RiseEffectPct: 19.4, FallEffectPct: -26.2},
		{Driver: "Stocks", HorizonWeeks: 12, RiseEffectPct: -21.6, FallEffectPct: 51.6},
	}, result.DriverEffects)
	assert.Equal(t, 51.6, result.Horizons[0].DifferencePct)
}

func TestReaction_ComputesCostInEachPriceUnit(t *testing.T) {
	tests := []struct {
		priceUnit, volumeUnit oapi.Unit
		expected              oapi.CostImpact
	}{
		{"t", "t", oapi.CostImpact{Baseline: 10_000, Shifted: 10_466, Difference: 466}},
		{"100kg", "t", oapi.CostImpact{Baseline: 100_000, Shifted: 104_664, Difference: 4_664}},
		{"kg", "t", oapi.CostImpact{Baseline: 10_000_000, Shifted: 10_466_351, Difference: 466_351}},
		{"bu", "bu", oapi.CostImpact{Baseline: 10_000, Shifted: 10_466, Difference: 466}},
	}
	for _, test := range tests {
		t.Run(string(test.priceUnit), func(t *testing.T) {
			f := newMarketFixture(t)
			f.putWheatUnit(test.priceUnit, "EUR").RequireStatus(http.StatusOK)
			input := newWheatForecast(0, 200)
			input.Unit = test.priceUnit
			f.publishForecast(input)
			request := oapi.ReactionRequest{CommodityCode: "WHEAT", Driver: "Energy costs", ShockPct: 20, Volume: new(50.0)}

			result := apitest.Decode[oapi.ReactionResult](f.client.Post("/reaction", request))

			assert.Equal(t, test.volumeUnit, result.VolumeUnit)
			assert.Equal(t, &test.expected, result.Horizons[0].Cost)
		})
	}
}

func TestReaction_CostIncludesEffectBelowPriceDecimals(t *testing.T) {
	f := newMarketFixture(t)
	f.putWheatUnit("kg", "EUR").RequireStatus(http.StatusOK)
	input, date := newWheatForecast(0, 200), marketToday.AddWeeks(4)
	input.Unit, input.LastPrice, input.Horizons = "kg", 1.5, []int{4}
	input.Path = []oapi.PathPoint{{Date: date, P50: 1.5}}
	input.Bands = []oapi.BandPoint{{Date: date, P10: 1.3, P25: 1.4, P75: 1.6, P90: 1.7}}
	f.publishForecast(input)
	request := oapi.ReactionRequest{CommodityCode: "WHEAT", Driver: "Energy costs", ShockPct: 1, Volume: new(1000.0)}

	result := apitest.Decode[oapi.ReactionResult](f.client.Post("/reaction", request))

	// 1.50 × 1.01^0.25 is 1.503736, which the table shows as 1.50.
	assert.Equal(t, &oapi.CostImpact{Baseline: 1_500_000, Shifted: 1_503_736, Difference: 3_736}, result.Horizons[0].Cost)
}

func TestReaction_RejectsShockOutOfRange(t *testing.T) {
	f := newMarketFixture(t)
	for _, shockPct := range []float64{70, 50.1, -50.1} {
		f.postReaction("Stocks", shockPct).RequireInvalidField("shockPct")
	}
}

func TestReaction_RejectsUnknownDriverAndMissingParameters(t *testing.T) {
	f := newMarketFixture(t)
	input := newWheatForecast(0, 200)
	input.Drivers[2].HalfLifeWeeks = nil
	f.publishForecast(input)

	for driver, expectedMessage := range map[string]string{
		"Weather":       "is not a driver of the latest WHEAT forecast",
		"Export demand": "without elasticity and halfLifeWeeks",
		"Stocks":        "without elasticity and halfLifeWeeks",
	} {
		assert.Contains(t, f.postReaction(driver, 10).RequireInvalidField("driver"), expectedMessage)
	}
}

func TestReaction_NeedsForecast(t *testing.T) {
	newMarketFixture(t).postReaction("Stocks", 10).RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
}

func TestReaction_RequiresToolAndCommodityEntitlement(t *testing.T) {
	f := newMarketFixture(t)
	f.publishForecast(newWheatForecast(0, 200))
	f.postReaction("Stocks", 10).RequireStatus(http.StatusOK)

	for _, entitlements := range [][]string{{"WHEAT", "seasonal"}, {"CORN", "reaction_lab"}} {
		f.SetEntitlements(f.client.User, entitlements...)
		f.postReaction("Stocks", 10).RequireError(http.StatusForbidden, oapi.ErrorCodeNotEntitled)
	}
}

func TestReaction_PathEffectsAgreeWithHorizons(t *testing.T) {
	f := newMarketFixture(t)
	f.publishForecast(newWheatForecast(-7, 200))

	result := apitest.Decode[oapi.ReactionResult](f.postReaction("Energy costs", 20))

	assert.Len(t, result.PathEffects, len(result.Baseline))
	assert.NotEmpty(t, result.Horizons)
	for _, horizon := range result.Horizons {
		assert.Contains(t, result.PathEffects, oapi.PathEffect{Date: horizon.Date, DifferencePct: horizon.DifferencePct})
	}
}
