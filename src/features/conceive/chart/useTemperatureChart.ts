import { buildTemperatureChart, type TemperatureChart } from '@/domain/conceive/buildTemperatureChart';
import type { ChartPage } from '@/domain/conceive/listChartPages';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { useRecords } from '@/storage/readHooks';

export function useTemperatureChart(page: ChartPage): TemperatureChart {
  return buildTemperatureChart(page, useRecords('dayLogs'), useCycleAnalysis(), useToday());
}
