// Stored queries are restored and refreshed by endpoint name, so every endpoint
// must be injected before the store starts, not when its screen first loads.
import './account';
import './briefings';
import './budgets';
import './commodities';
import './conversations';
import './forecasts';
import './news';
import './tools';
