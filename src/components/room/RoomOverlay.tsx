import { useId } from 'react';
import Svg, {
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  Polygon,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import type { Point } from '@/domain/affine';
import { calculateWindows, type PlantPlacement } from '@/domain/roomContents';
import type { Plane, RoomGeometry, Viewport } from '@/domain/roomGeometry';

import { roomColors } from './roomColors';
import { RoomWindow } from './RoomWindow';

const LEFT_WALL_SHADE = 0.15;
const RIGHT_WALL_SHADE = 0.04;

const formatPoint = ({ x, y }: Point) => `${x},${y}`;

interface RoomOverlayProps {
  geometry: RoomGeometry;
  viewport: Viewport;
  plants: PlantPlacement[];
}

/** Everything drawn over the textures: shading, windows, the cut edges and the plants' shadows. */
export function RoomOverlay({ geometry, viewport, plants }: RoomOverlayProps) {
  const { floor, leftWall, rightWall, section } = geometry;
  // In a browser, gradient IDs are global to the document.
  const idPrefix = useId().replace(/\W/g, '');
  const getFill = (name: string) => `url(#${idPrefix}-${name})`;

  return (
    <Svg {...viewport} style={{ position: 'absolute' }}>
      <Defs>
        <LinearGradient id={`${idPrefix}-wall`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.55" stopColor={roomColors.shadow} stopOpacity={0} />
          <Stop offset="1" stopColor={roomColors.shadow} stopOpacity={0.1} />
        </LinearGradient>
        <LinearGradient id={`${idPrefix}-floor`} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={roomColors.shadow} stopOpacity={0.16} />
          <Stop offset="0.55" stopColor={roomColors.shadow} stopOpacity={0} />
        </LinearGradient>
        <LinearGradient id={`${idPrefix}-sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={roomColors.skyTop} />
          <Stop offset="1" stopColor={roomColors.skyBottom} />
        </LinearGradient>
        <RadialGradient id={`${idPrefix}-pot`}>
          <Stop offset="0.3" stopColor={roomColors.shadow} stopOpacity={0.4} />
          <Stop offset="1" stopColor={roomColors.shadow} stopOpacity={0} />
        </RadialGradient>
      </Defs>

      <PlaneShade plane={floor} fill={getFill('floor')} />
      <PlaneShade plane={leftWall} fill={roomColors.shadow} opacity={LEFT_WALL_SHADE} />
      <PlaneShade plane={leftWall} fill={getFill('wall')} />
      <PlaneShade plane={rightWall} fill={roomColors.shadow} opacity={RIGHT_WALL_SHADE} />
      <PlaneShade plane={rightWall} fill={getFill('wall')} />
      <Joints geometry={geometry} />
      {calculateWindows(geometry).map((placement, index) => (
        <RoomWindow key={index} placement={placement} skyFill={getFill('sky')} />
      ))}
      <SectionFace points={section.left} color={roomColors.sectionLeft} />
      <SectionFace points={section.right} color={roomColors.sectionRight} />
      <SectionFace points={section.top} color={roomColors.sectionTop} />
      {plants.map(({ plant, base, size }) => (
        <Ellipse
          key={plant.id}
          cx={base.x}
          cy={base.y}
          rx={size * 0.27}
          ry={size * 0.11}
          fill={getFill('pot')}
        />
      ))}
    </Svg>
  );
}

function PlaneShade({ plane, fill, opacity = 1 }: { plane: Plane; fill: string; opacity?: number }) {
  const { width, height, matrix } = plane;
  return (
    <Rect
      width={width}
      height={height}
      transform={`matrix(${matrix.join(' ')})`}
      fill={fill}
      fillOpacity={opacity}
    />
  );
}

/** The three edges that meet at the back corner. The background would otherwise show through them. */
function Joints({ geometry: { size, project } }: { geometry: RoomGeometry }) {
  const corner = formatPoint(project(0, 0, 0));
  const ends = [project(size.lengthM, 0, 0), project(0, size.widthM, 0), project(0, 0, size.heightM)];
  const path = ends.map((end) => `M${corner}L${formatPoint(end)}`).join('');
  return <Path d={path} fill="none" stroke={roomColors.joint} strokeOpacity={0.6} strokeWidth={0.9} />;
}

/** The stroke covers the edges of the textured planes, which Android does not antialias. */
function SectionFace({ points, color }: { points: Point[]; color: string }) {
  return (
    <Polygon
      points={points.map(formatPoint).join(' ')}
      fill={color}
      stroke={color}
      strokeWidth={0.75}
      strokeLinejoin="round"
    />
  );
}
