package market

import (
	"sheaf/server/internal/analysis"
	"sheaf/server/internal/oapi"
)

// buildRevision compares forecast with previous at the same target dates.
func buildRevision(forecast oapi.Forecast, previous forecastRow) *oapi.Revision {
	previousPoints := previous.toAnalysisForecast()
	changes := []oapi.MedianChange{}
	for _, point := range forecast.HorizonPoints {
		if previousPoint, found := previousPoints.FindPointNear(point.Date); found {
			changes = append(changes, oapi.MedianChange{
				HorizonWeeks: point.HorizonWeeks,
				Date:         point.Date,
				PreviousP50:  previousPoint.P50,
				P50:          point.P50,
				ChangePct:    analysis.ComputeChangePct(previousPoint.P50, point.P50),
			})
		}
	}
	driverChanges := analysis.CompareDrivers(
		mapSlice(previous.Drivers, toAnalysisDriver), mapSlice(forecast.Drivers, toAnalysisDriver))
	return &oapi.Revision{
		PreviousForecastID: previous.ID,
		PreviousAsOfDate:   previous.AsOfDate,
		PreviousPath:       previous.Path,
		Changes:            changes,
		DriverChanges:      mapSlice(driverChanges, toDriverChange),
	}
}

func toAnalysisDriver(driver oapi.Driver) analysis.Driver {
	return analysis.Driver{Name: driver.Name, Contribution: driver.Contribution}
}

func toDriverChange(change analysis.DriverChange) oapi.DriverChange {
	kind := oapi.DriverChangeKindChanged
	if change.PreviousContribution == nil {
		kind = oapi.DriverChangeKindAdded
	} else if change.Contribution == nil {
		kind = oapi.DriverChangeKindRemoved
	}
	return oapi.DriverChange{
		Name:                 change.Name,
		Kind:                 kind,
		PreviousContribution: change.PreviousContribution,
		Contribution:         change.Contribution,
	}
}
