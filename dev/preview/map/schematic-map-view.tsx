import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export function SchematicMapView(): ReactNode {
  return <View style={StyleSheet.absoluteFill} />;
}
