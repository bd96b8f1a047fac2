import path from 'node:path';

const MAX_ROUTE_M = 5_000_000;
const MAX_LOCATIONS = 250;

export const graphDirIn = (mapDir) => path.join(mapDir, 'graph');

const hierarchyLimits = (levelOneM) => ({
  max_up_transitions: { 1: 400, 2: 100 },
  expand_within_distance: { 0: 1e8, 1: levelOneM, 2: 5000 },
});

const travelLimits = {
  max_distance: MAX_ROUTE_M,
  max_locations: MAX_LOCATIONS,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

// Valhalla will not start without limits for services that Convoy never calls.
const unusedServiceLimits = {
  pedestrian: { ...travelLimits, min_multimodal_walking_distance: 1, max_multimodal_walking_distance: 1 },
  isochrone: {
    max_contours: 1,
    max_time_contour: 1,
    max_distance: 1,
    max_locations: 1,
    max_distance_contour: 1,
  },

  skadi: { max_shape: 1, min_resample: 1 },
  status: { allow_verbose: false },
  max_exclude_locations: 0,
  max_exclude_polygons_length: 0,
  max_exclude_polygons_vertices: 0,
  max_alternates: 0,
  min_linear_cost_factor: 1,
  max_linear_cost_edges: 0,
};

const unusedMapMatcher = {
  mode: 'auto',
  customizable: [],
  default: { breakage_distance: 2000 },
  grid: { size: 500, cache_size: 1 },
};

/** The serving engine never logs, because its messages can hold coordinates. */
export const valhallaConfig = ({ mapDir, admin, timezone, trafficExtract, isLogged = false }) => ({
  logging: { type: isLogged ? 'std_out' : '', color: false },
  mjolnir: {
    tile_dir: graphDirIn(mapDir),
    admin,
    timezone,
    traffic_extract: trafficExtract,
    // Each of Node's pool threads has an engine and a cache of its own.
    max_cache_size: 256 * 2 ** 20,
    use_lru_mem_cache: true,
    include_bicycle: false,
    include_pedestrian: false,
    include_driving: true,
    include_driveways: true,
    hierarchy: true,
    // A shortcut has its own speed, so it would jump over a closure on the edges that it stands for.
    shortcuts: false,
    data_processing: { use_admin_db: true, apply_country_overrides: true },
  },
  loki: {
    actions: ['route', 'trace_attributes', 'locate'],
    use_connectivity: true,
    service_defaults: {
      radius: 0,
      minimum_reachability: 50,
      // The default silently moves a point that is 35 km off the map onto it.
      search_cutoff: 1000,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
      mvt_max_age: '0',
    },
  },
  thor: {
    bidirectional_astar: { hierarchy_limits: hierarchyLimits(20_000) },
    unidirectional_astar: { hierarchy_limits: hierarchyLimits(100_000) },
    costmatrix: { hierarchy_limits: hierarchyLimits(20_000) },
  },
  meili: unusedMapMatcher,
  service_limits: {
    ...unusedServiceLimits,
    auto: travelLimits,
    trace: {
      max_distance: 2 * MAX_ROUTE_M,
      max_shape: 1_000_000,
      max_gps_accuracy: 100,
      max_search_radius: 100,
      max_alternates: 1,
      max_alternates_shape: 1,
    },
    allow_hard_exclusions: true,
    max_reachability: 100,
    max_radius: 200,
    max_timedep_distance: MAX_ROUTE_M,
  },
});
