import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import type {Measure} from '../../../types/games/keypad';
import type {Size} from '../../../types/geometry';
import {clampNumber} from '../../../utils/numbers';
import {Instrument} from './Instrument';
import {fitGrid} from './pictureGeometry';
import {PictureLabel} from './PictureLabel';

const SIGN_WIDTH_RATIO = 0.08;

/** The shape of a cell, then the size of its instrument and label, as ratios to its width. */
const RULER_CELL = {aspectRatio: 2.4, instrumentRatio: 0.92, labelRatio: 0.13};
const DIAL_CELL = {aspectRatio: 0.9, instrumentRatio: 0.82, labelRatio: 0.17};

export interface MeasurePiece {
  /** The amount as a fraction of one major unit. */
  ratio: number;
  label: string;
  color: string;
}

interface MeasurePictureProps extends Size {
  measure: Measure;
  /** One quantity, or two with `sign` between them. */
  groups: MeasurePiece[][];
  sign?: string;
}

export function MeasurePicture({
  measure,
  groups,
  sign,
  width,
  height,
}: MeasurePictureProps) {
  const {aspectRatio, instrumentRatio, labelRatio} =
    measure === 'length' ? RULER_CELL : DIAL_CELL;
  const signWidth = sign ? width * SIGN_WIDTH_RATIO : 0;
  const pieceCount = groups.flat().length;
  const areas = groups.map(pieces => ({
    width: ((width - signWidth) * pieces.length) / pieceCount,
    height,
  }));
  const cellWidth = Math.min(
    ...groups.map(
      (pieces, index) =>
        fitGrid(pieces.length, areas[index], aspectRatio).cellWidth,
    ),
  );
  const labelSize = clampNumber(cellWidth * labelRatio, 9, 30);
  const instrumentWidth = cellWidth * instrumentRatio;

  /** A part of a ruler is shorter than its cell, and is centred over its label. */
  const getOffsetX = (ratio: number) =>
    measure === 'length' && ratio < 1 ? (instrumentWidth * (1 - ratio)) / 2 : 0;

  return (
    <View style={[styles.groups, {width}]}>
      {groups.map((pieces, groupIndex) => {
        const area = areas[groupIndex];
        const {centers} = fitGrid(pieces.length, area, aspectRatio, cellWidth);
        return (
          <View key={groupIndex}>
            <Svg {...area}>
              {pieces.map(({ratio, color}, index) => (
                <Instrument
                  key={index}
                  measure={measure}
                  ratio={ratio}
                  color={color}
                  x={centers[index].x + getOffsetX(ratio)}
                  y={centers[index].y - labelSize * 0.6}
                  width={instrumentWidth}
                />
              ))}
            </Svg>
            {pieces.map(({label}, index) => (
              <PictureLabel
                key={index}
                x={centers[index].x}
                y={
                  centers[index].y +
                  cellWidth / aspectRatio / 2 -
                  labelSize * 0.75
                }
                text={label}
                size={labelSize}
              />
            ))}
          </View>
        );
      })}
      {sign && (
        <PictureLabel
          x={areas[0].width + signWidth / 2}
          y={height / 2}
          text={sign}
          size={signWidth * 0.9}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: {flexDirection: 'row', justifyContent: 'space-between'},
});
