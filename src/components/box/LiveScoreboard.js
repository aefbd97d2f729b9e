import { memo } from 'react'
import { useSelector } from 'react-redux'
import { selectBox } from '../../redux'
import Scoreboard from '../scoreboard/Scoreboard'

const LiveScoreboard = ({ boxId, width, height }) => {
  const bout = useSelector((state) => selectBox(state, boxId).bout)
  return bout && <Scoreboard bout={bout} width={width} height={height} />
}

export default memo(LiveScoreboard)
