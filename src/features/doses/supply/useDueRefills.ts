import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import { listSupplyForecasts, needsRefill, type SupplyForecast } from './supplyForecast';

/** Empty until the forecasts are read. */
export function useDueRefills(): SupplyForecast[] {
  const { data = [] } = useDatabaseQuery(['doses', 'dueRefills'], (database, time) =>
    listSupplyForecasts(database, time).filter(forecast => needsRefill(forecast, time.today)),
  );
  return data;
}
