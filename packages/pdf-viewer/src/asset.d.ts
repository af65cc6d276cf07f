/** Metro's reference to the generated page, for expo-asset. */
declare const viewerPage: number;
export default viewerPage;
