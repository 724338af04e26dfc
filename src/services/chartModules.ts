// Each import registers one ECharts feature. The package's entry point would bundle all of them.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/line';
import 'echarts/lib/chart/scatter';
import 'echarts/lib/component/gridSimple';
import 'echarts/lib/component/markLine';
