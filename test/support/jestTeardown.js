export default () => global.stopSharedServer();
