export { ToolsTab } from './screens/ToolsTab';
