import { usePalette } from './ThemeContext';

const day = {
  ground: '#efe9d8',
  town: '#e9e1cd',
  green: '#e8e7d1',
  water: '#c3d9ea',
  road: '#ffffff',
  roadEdge: '#d9d0b8',
  lane: '#faf8f1',
  tunnel: '#e0d9c5',
  name: '#5f6479',
  route: '#2f58a8',
  routeEdge: '#ffffff',
  driven: '#a9b7d8',
  ownRoute: '#1f7350',
  car: '#1e3e7b',
};

const night = {
  ground: '#0c1730',
  town: '#101d3a',
  green: '#0d1c31',
  water: '#143059',
  road: '#2f4474',
  roadEdge: '#0c1730',
  lane: '#1e2f57',
  tunnel: '#162445',
  name: '#93a3cb',
  route: '#8fb0ff',
  routeEdge: '#0c1730',
  driven: '#4b6096',
  ownRoute: '#86e0b2',
  car: '#2a51a0',
};

export const useMapColors = () => (usePalette().isNight ? night : day);
