import type { Position } from 'geojson';
import type { Sources } from './sources';
import { parseCorner } from './streetNames';

const BUS_FEEDS = ['bus_m', 'bus_bk', 'bus_qns', 'bus_bx', 'bus_si', 'bus_busco'];
const MIDDAY = { from: '10:00', to: '15:00', minCalls: 10 };

type StopRow = Record<'stop_id' | 'stop_name' | 'stop_lat' | 'stop_lon' | 'location_type', string>;
type ShapeRow = Record<'shape_id' | 'shape_pt_lat' | 'shape_pt_lon', string>;
type TripRow = Record<'trip_id' | 'route_id' | 'service_id', string>;
type RouteRow = Record<'route_id' | 'route_short_name', string>;
type StopTimeRow = Record<'trip_id' | 'stop_id' | 'arrival_time', string>;

export interface Station {
  name: string;
  trains: string[];
  position: Position;
}

export interface BusStop {
  on: string;
  at: string;
  position: Position;
}

export function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

const positionOf = (stop: StopRow): Position => [Number(stop.stop_lon), Number(stop.stop_lat)];

/** Each station with the trains that call there in the middle of a weekday. */
export function readStations(sources: Sources): Station[] {
  const trainOfRoute = new Map(
    sources
      .gtfs<RouteRow>('subway', 'routes')
      .map((route) => [route.route_id, route.route_short_name.replace(/X$/, '')]),
  );
  const trainOfTrip = new Map(
    sources
      .gtfs<TripRow>('subway', 'trips')
      .filter((trip) => trip.service_id === 'Weekday')
      .map((trip) => [trip.trip_id, trainOfRoute.get(trip.route_id)]),
  );
  const callsAt = groupBy(
    sources
      .gtfs<StopTimeRow>('subway', 'stop_times')
      .filter(({ arrival_time: time }) => time >= MIDDAY.from && time < MIDDAY.to),
    (call) => call.stop_id.replace(/[NS]$/, ''),
  );

  return sources
    .gtfs<StopRow>('subway', 'stops')
    .filter((stop) => stop.location_type === '1')
    .map((stop) => {
      const calls = (callsAt.get(stop.stop_id) ?? []).flatMap(
        (call) => trainOfTrip.get(call.trip_id) ?? [],
      );
      const trains = [...groupBy(calls, (train) => train)]
        .filter(([, { length }]) => length >= MIDDAY.minCalls)
        .map(([train]) => train);
      return { name: stop.stop_name, trains: trains.sort(), position: positionOf(stop) };
    });
}

export function readBusStops(sources: Sources): BusStop[] {
  return BUS_FEEDS.flatMap((feed) => sources.gtfs<StopRow>(feed, 'stops')).flatMap((stop) => {
    const corner = parseCorner(stop.stop_name);
    return corner ? { ...corner, position: positionOf(stop) } : [];
  });
}

export function readBusPaths(sources: Sources): Position[][] {
  return BUS_FEEDS.flatMap((feed) => [
    ...groupBy(sources.gtfs<ShapeRow>(feed, 'shapes'), (row) => row.shape_id).values(),
  ]).map((rows) => rows.map((row) => [Number(row.shape_pt_lon), Number(row.shape_pt_lat)]));
}
