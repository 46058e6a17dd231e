import {outcomeOf, written} from './testing/awkward';
import {read} from './testing/read';

/** Sketches of files, and the series that each holds or the cause of its refusal. See `written`. */
const FILES = {
  header: [
    ['Date,Time,Temp (°C),RH (%)\n$t,$T,$H', 'Temp (°C): T °C | RH (%): H %RH'],
    [
      'Timestamp,Temp (°C),RH (%)\n$d,$c,$T,$H',
      'Temp (°C): T °C | RH (%): H %RH',
    ],
    ['Temp (°C),RH (%)\n$d,$c,$T,$H', 'Column 3: T | Column 4: H'],
    ['Time,Temp (°C),RH (%)\n$n,$t,$T,$H', 'Temp (°C): T °C | RH (%): H %RH'],
    ['No.,Time,Temp (°C),RH (%)\n$t,$T,$H', 'Temp (°C): T °C | RH (%): H %RH'],
    [
      'Date Time,Temp (°C),RH (%)\n$n,$d,$c,$T,$H',
      'Temp (°C): T °C | RH (%): H %RH',
    ],
    [
      'Time\t\tTemp (°C)\t\tRH (%)\n$t\t$T\t$H',
      'Temp (°C): T °C | RH (%): H %RH',
    ],
    [
      'Time\tTemp (°C)\tRH (%)\n$t\t\t$T\t\t$H',
      'Temp (°C): T °C | RH (%): H %RH',
    ],
    ['Time,Temp (°C),RH (%)\n$t;$T_;$H_', 'Temp (°C): T °C | RH (%): H %RH'],
    ['Time;Temp (°C);RH (%)\n$t,$T,$H', 'Temp (°C): T °C | RH (%): H %RH'],
    ['Time, Temp (°C), RH (%)\n$t\t$T\t$H', 'Temp (°C): T °C | RH (%): H %RH'],
    ['# time temp_c rh\n$t,$T,$H', 'Column 2: T | Column 3: H'],
    [
      '# Columns: time, temp_c, humidity\n$t,$T,$H',
      'temp_c: T °C | humidity: H',
    ],
    ['Time,Temp,RH\n$t,$T,C,$H,%RH', 'Temp: T °C | RH: H %RH'],
    [
      'Place,Date,Time,Value,Unit,Value,Unit\n$n,$d,$c,$H,%RH,$T,Degree C',
      'Value (%RH): H %RH | Value (°C): T °C',
    ],
    [
      'Time,Fridge,,Freezer,\n,Temp (°C),RH (%),Temp (°C),RH (%)\n$t,$T,$H,$Z,$A',
      'Fridge Temp (°C): T °C | RH (%): H %RH | Freezer Temp (°C): Z °C | RH (%) (2): A %RH',
    ],
    [
      ',Fridge,Freezer\nTime,Temp (°C),Temp (°C)\n$t,$T,$Z',
      'Temp (°C): T °C | Temp (°C) (2): Z °C',
    ],
    [
      'Date/Time,Date/Time,No.1,No.2\nDate/Time,Date/Time,Fridge,Freezer\n,,°C,°C\n$t,46095.3333,$T,$Z',
      'Fridge: T °C | Freezer: Z °C',
    ],
    [
      'Date,Time,1,2\n,,Fridge,Freezer\n,,MOMENT,MOMENT\n,,°C,°C\n$d,$c,$T,$Z',
      'Fridge: T °C | Freezer: Z °C',
    ],
    [
      'Time,Humidity (%),Temp (°C)\nMax,66,9\nMin,55,4\n$t,$H,$T',
      'Humidity (%): H %RH | Temp (°C): T °C',
    ],
    [
      'Logger,Temperature,Humidity\nModel,TH-1,TH-1\nTime,Ch1,Ch2\n$t,$H,$T',
      'Ch1: H | Ch2: T',
    ],
    [
      'Alarm settings,Temperature (°C),Humidity (%)\nHigh,8,70\nLow,2,30\n\n$t,$H,$T',
      'Column 2: H | Column 3: T',
    ],
    [
      'Start time,Temperature high,Humidity high\n2026-03-14 07:00:00,8,70\n\nTime,RH (%),Temp (°C)\n$t,$H,$T',
      'RH (%): H %RH | Temp (°C): T °C',
    ],
    ['Temperature and humidity log,,\n$t,$H,$T', 'Column 2: H | Column 3: T'],
    [
      'Time,Temp (°C),RH (%)\n----,----,----\n$t,$T,$H',
      'Temp (°C): T °C | RH (%): H %RH',
    ],
    [
      '| Time | Temp (°C) | RH (%) |\n|---|---|---|\n| $t | $T | $H |',
      'Temp (°C): T °C | RH (%): H %RH',
    ],
    [
      'Time,Status,Temp (°C),RH (%)\n$t,$T,$H',
      'Temp (°C): T °C | RH (%): H %RH',
    ],
    ['Time,Temp (°C),RH (%)\n$t,OK,$T,$H', 'Temp (°C): T °C | RH (%): H %RH'],
    [
      'Time,Temp (°C),RH (%)\n$t,SN4471,$T,$H',
      'Temp (°C): T °C | RH (%): H %RH',
    ],
    [
      'Time,Temp (°C),RH (%)\n<$t,$T,$H\nTime,RH (%),Temp (°C)\n>$t,$H,$T',
      /columns change/,
    ],
    [
      '"Time","Temp\n(°C)","RH\n(%)"\n$t,$T,$H',
      'Temp (°C): T °C | RH (%): H %RH',
    ],
    [
      'Date        Time      Air Temp   Rel Hum\n                      (°C)       (%)\n$d  $c  $T   $H',
      'Air Temp: T °C | Rel Hum: H %RH',
    ],
    [
      'Sensors,Temperature,Humidity\nInterval,10 min,10 min\nDate,Time,Humidity,Temperature\n$d,$c,$H,$T',
      'Humidity: H | Temperature: T',
    ],
  ],
  sensors: [
    [
      'Fridge\nTime,Temp (°C)\n$t,$T\n\nFreezer\nTime,Temp (°C)\n$t,$Z',
      'Fridge Temp (°C): T °C | Freezer Temp (°C): Z °C',
    ],
    [
      'Time,Temp (°C)\nFridge\n$t,$T\nFreezer\n$t,$Z',
      'Fridge Temp (°C): T °C | Freezer Temp (°C): Z °C',
    ],
    [
      'Fridge\n$t,$T\nFreezer\n$t,$Z',
      'Fridge Column 2: T | Freezer Column 2: Z',
    ],
    [
      'Sensor: Fridge\nTime,Temp (°C)\n$t,$T\nSensor: Freezer\nTime,Temp (°C)\n$t,$Z',
      'Sensor: Fridge Temp (°C): T °C | Sensor: Freezer Temp (°C): Z °C',
    ],
    [
      '[Probe 1]\nTime;Temp (°C)\n$t;$A_\n[Probe 2]\nTime;Temp (°C)\n$t;$B_',
      'Probe 1 Temp (°C): A °C | Probe 2 Temp (°C): B °C',
    ],
    [
      '# Kühlschrank\n$t\t$T\n\n# Gefriertruhe\n$t\t$Z',
      'Kühlschrank Column 2: T | Gefriertruhe Column 2: Z',
    ],
    [
      'Report\nName,Fridge\nSerial,1001\nTime,Temp (°C)\n$t,$T\nName,Freezer\nSerial,1002\nTime,Temp (°C)\n$t,$Z',
      'Serial 1001 Temp (°C): T °C | Serial 1002 Temp (°C): Z °C',
    ],
    ['Time,Fridge (°C)\n$t,$T\nTime,Freezer (°C)\n$t,$Z', /columns change/],
    [
      'Fridge,,\nTime,Temp (°C),RH (%)\n$t,$T,$H\nAverage,5,60\n,,\nFreezer,,\nTime,Temp (°C),RH (%)\n$t,$Z,$H\nAverage,-18,60',
      'Fridge Temp (°C): T °C | Freezer Temp (°C): Z °C | Fridge RH (%): H %RH | Freezer RH (%): H %RH',
    ],
    [
      'Temperature (°C)\nTime,Value\n$t,$T\nHumidity (%)\nTime,Value\n$t,$H',
      /columns change/,
    ],
    [
      '=== Room 1 ===\n$d $c $A\n=== Room 2 ===\n$d $c $B',
      'Room 1 Column 3: A | Room 2 Column 3: B',
    ],
    [
      '101\nTime,Temp (°C)\n$t,$A\n102\nTime,Temp (°C)\n$t,$B',
      '101 Temp (°C): A °C | 102 Temp (°C): B °C',
    ],
    [
      'Page 1\nTime,Temp (°C)\n<$t,$T\nPage 2\nTime,Temp (°C)\n>$t,$T',
      'Temp (°C): T °C',
    ],
    ['Time,Temp (°C)\n<$t,$T\nLogger restarted\n>$t,$T', 'Temp (°C): T °C'],
    [
      'Fridge\nTime,Temp (°C)\n<$t,$T\nFreezer\nTime,Temp (°C)\n<$t,$Z\nFridge\nTime,Temp (°C)\n>$t,$T\nFreezer\nTime,Temp (°C)\n>$t,$Z',
      'Fridge Temp (°C): T °C | Freezer Temp (°C): Z °C',
    ],
    [
      '$d,$c,AT,$T,C,G¶$d,$c,Batt,$A,V,G',
      'AT Column 4: T °C | Batt Column 4: A V',
    ],
    [
      'Fridge,$d,$c,$T,G¶Freezer,$d,$c,$Z,G',
      'Fridge Column 4: T | Freezer Column 4: Z',
    ],
    [
      '$t fridge/temp $T¶$t freezer/temp $Z',
      'fridge/temp Column 4: T | freezer/temp Column 4: Z',
    ],
    [
      'Time,User,Temp (°C)\n$t,fridge,$T¶$t,freezer,$Z',
      'fridge Temp (°C): T °C | freezer Temp (°C): Z °C',
    ],
    [
      'Time,Event,Value\n$t,temperature,$T¶$t,humidity,$H',
      'temperature: T | humidity: H',
    ],
    [
      'Time,Position,Temp (°C)\n$t,High,$T¶$t,Low,$Z',
      'High Temp (°C): T °C | Low Temp (°C): Z °C',
    ],
    [
      'Time,Shelf,Temp (°C)\n$t,1.1,$A¶$t,1.2,$B',
      '1.1 Temp (°C): A °C | 1.2 Temp (°C): B °C',
    ],
    [
      'Time,Depth (m),Temp (°C)\n$t,0.5,$A¶$t,2.5,$B',
      '0.5 Temp (°C): A °C | 2.5 Temp (°C): B °C',
    ],
    [
      'Time,Temp probe,Temp (°C)\n$t,1,$A¶$t,2,$B',
      '1 Temp (°C): A °C | 2 Temp (°C): B °C',
    ],
    [
      'Time,Unit,Temp (°C)\n$t,Fridge,$T¶$t,Freezer,$Z',
      'Fridge Temp (°C): T °C | Freezer Temp (°C): Z °C',
    ],
    [
      'Time,MAC,Temp (°C)\n$t,A4:C1:38:00:11:22,$A¶$t,A4:C1:38:00:11:23,$B',
      'A4:C1:38:00:11:22 Temp (°C): A °C | A4:C1:38:00:11:23 Temp (°C): B °C',
    ],
    [
      'Time,IP,Temp (°C)\n$t,10.0.0.11,$A¶$t,10.0.0.12,$B',
      '10.0.0.11 Temp (°C): A °C | 10.0.0.12 Temp (°C): B °C',
    ],
    [
      'Time,Raum,Temp (°C)\n$t,Nord,$A\n$t,Süd,$B',
      'Nord Temp (°C): A °C | Süd Temp (°C): B °C',
    ],
    [
      'Time,DevEUI,Temp (°C)\n$t,7000000000000001,$A¶$t,7000000000000002,$B',
      '7000000000000001 Temp (°C): A °C | 7000000000000002 Temp (°C): B °C',
    ],
    [
      'Time,Outside,Temp (°C)\n$t,true,$Z¶$t,false,$T',
      'true Temp (°C): Z °C | false Temp (°C): T °C',
    ],
    ['$t,temp=$T,rh=$H', 'temp: T | rh: H'],
    ['$t temp=$T rh=$H', 'temp: T | rh: H'],
    ['time=$d $c;temp_c=$T_;humidity=$H_', 'temp_c: T °C | humidity: H'],
    [
      '$t Temperature: $T °C, Humidity: $H %',
      'Temperature: T °C | Humidity: H %RH',
    ],
    ['[$t] Temp=$T*C  Humidity=$H%', 'Temp: T °C | Humidity: H %RH'],
    [
      '$t sensor=fridge temp=$T¶$t sensor=freezer temp=$Z',
      'fridge temp: T | freezer temp: Z',
    ],
    ['<$t,temp=$T,rh=$H\n>$t,rh=$H,temp=$T', 'temp: T | rh: H'],
    ['$t,Temperature,$T,Humidity,$H', 'Column 3: T | Column 5: H'],
    ['$t INFO T:$T H:$H', 'T: T | H: H'],
    ['$t Fridge $T Freezer $Z', 'Column 4: T | Column 6: Z'],
    [
      'climate,room=fridge temp=$T,rh=$H $e000000000¶climate,room=freezer temp=$Z,rh=$H $e000000000',
      'fridge temp: T | freezer temp: Z | fridge rh: H | freezer rh: H',
    ],
    ['$t {"temp":$T,"rh":$H}', 'temp: T | rh: H'],
    [
      '$t Sensor 0 C: $T F: $F¶$t Sensor 1 C: $Z F: $F',
      '0 Column 6: T | 1 Column 6: Z | 0 Column 8: F | 1 Column 8: F',
    ],
    ['Time,Data\n$t,"temp=$T;rh=$H"', 'temp: T | rh: H'],
  ],
  units: [
    ['Time,Temp\n<$t,$T C\n>$t,$F F', 'Temp: T °C'],
    ['Time,Temp\n<$t,$T°C\n>$t,$F°F', 'Temp: T °C'],
    ['Time,Temp (°C)\n<$t,$T\nTime,Temp (°F)\n>$t,$F', /columns change/],
    [
      'Time,Temp (°C)\n<$t,$T\nUnits changed to Fahrenheit\n>$t,$F',
      /columns change/,
    ],
    [
      'Unit: °C\nTime,Temp\n<$t,$T\nUnit: °F\nTime,Temp\n>$t,$F',
      /columns change/,
    ],
    ['Time,Temp\n,°C\n<$t,$T\nTime,Temp\n,°F\n>$t,$F', /columns change/],
    ['All temperatures in °F\nTime,Temp\n$t,$F', 'Temp: F °F'],
    ['Temperature log (°F)\nTime,Fridge\n$t,$F', 'Fridge: F °F'],
    ['Temperature Scale,Fahrenheit\nTime,Temp\n$t,$F', 'Temp: F °F'],
    ['High alarm: 8 °C\nTime,Temp\n$t,$F', 'Temp: F'],
    ['Time,Temp (ºF)\n$t,$F', 'Temp (ºF): F °F'],
    ['Time,Temp (˚F)\n$t,$F', 'Temp (˚F): F °F'],
    ['Time,Temp (Â°F)\n$t,$F', 'Temp (Â°F): F °F'],
    ['Time,Temp (&deg;F)\n$t,$F', 'Temp (&deg;F): F °F'],
    ['Time,Temp/°F\n$t,$F', 'Temp/°F: F °F'],
    ['Time,Temp/F\n$t,$F', 'Temp/F: F °F'],
    ['Time,TempDegF\n$t,$F', 'TempDegF: F °F'],
    ['Time,TEMPF\n$t,$F', 'TEMPF: F °F'],
    ['Time,Temp {F}\n$t,$F', 'Temp {F}: F °F'],
    ['Time,Temp <degF>\n$t,$F', 'Temp <degF>: F °F'],
    ['Time,Temp (°C/°F)\n$t,$F', 'Temp (°C/°F): F'],
    ['Time,Temp °F (limit 8 °C)\n$t,$F', 'Temp °F (limit 8 °C): F'],
    ['Time,Fridge 2-8°C (°F)\n$t,$F', 'Fridge 2-8°C (°F): F °F'],
    ['Time,Freezer -20°C Temp [F]\n$t,$F', 'Freezer -20°C Temp [F]: F °F'],
    ['Time,Room 12C Temp\n$t,$F', 'Room 12C Temp: F'],
    ['Time,Vitamin C Temp\n$t,$F', 'Vitamin C Temp: F'],
    ['Time,Fridge F\n$t,$T', 'Fridge F: T'],
    ['Time,Fridge_F\n$t,$T', 'Fridge_F: T'],
    ['Time,Temp In,Temp Out\n$t,$T,$Z', 'Temp In: T | Temp Out: Z'],
    ['Time,Level In,Level Out\n$t,$L,$H', 'Level In: L | Level Out: H'],
    ['Time,Tank (ml)\n$t,$L', 'Tank (ml): L'],
    ['Time,Tank (ML)\n$t,$L', 'Tank (ML): L'],
    ['Time,Level (m AOD)\n$t,$T', 'Level (m AOD): T'],
    ['Time,Temp 2m\n$t,$T', 'Temp 2m: T'],
    ['Time,Temp (2 m)\n$t,$T', 'Temp (2 m): T'],
    ['Time,Temp at 10 cm\n$t,$T', 'Temp at 10 cm: T'],
    ['Time,Temp,Unit,RH,Unit\n$t,$F,F,$H,%', 'Temp: F °F | RH: H %RH'],
    ['Time,Unit,Temp,Unit,Depth\n$t,F,$F,cm,$H', 'Temp: F °F | Depth: H cm'],
    ['Time,Temp,Temp\n,°C,°F\n$t,$T,$F', 'Temp (°C): T °C | Temp (°F): F °F'],
    ['Time,Temp,RH\nUnits,°F,%\n$t,$F,$H', 'Temp: F °F | RH: H %RH'],
    [',°F,%\nTime,Temp,RH\n$t,$F,$H', 'Temp: F °F | RH: H %RH'],
    ['Time,Temp\n$t,°F $F', 'Temp: F °F'],
    ['Time,Temp\n$t,$F degrees Fahrenheit', 'Temp: F °F'],
    ['Time,Temp\n$t,$T°C/$F°F', 'Temp: T °C'],
    ['Time,Temp\n$t,$T°C ($F°F)', 'Temp: T °C'],
    ['Time,Temp\n$t,$T°', 'Temp: T'],
    ['Time Temp\n$t $F F', 'Temp: F °F'],
    ['Time,温度(℉)\n$t,$F', '温度(℉): F °F'],
    ['Time,Температура (°С)\n$t,$T', 'Температура (°С): T °C'],
    [
      'Channel 1 unit: °C\nChannel 2 unit: °F\nTime,Channel 1,Channel 2\n$t,$T,$F',
      'Channel 1: T °C | Channel 2: F °F',
    ],
  ],
  times: [
    ['#$t#,$T', 'Column 2: T'],
    ['($t),$T', 'Column 2: T'],
    [' <$t>,$T', 'Column 2: T'],
    ["'$t',$T", 'Column 2: T'],
    ['="$t",$T', 'Column 2: T'],
    ['$d   $c   $T', 'Column 3: T'],
    ['$d\t $c \t $T', 'Column 3: T'],
    ['$d - $c - $T', 'Column 5: T'],
    ['$t -> $T', 'Column 4: T'],
    ['$t: $T', 'Column 3: T'],
    ['$t => $T', 'Column 4: T'],
    ['$t|$T', 'Column 2: T'],
    ['$t~$T', 'Column 2: T'],
    ['$t^$T', 'Column 2: T'],
    ['$t#$T', /cannot be told apart/],
    ['$t :: $T', 'Column 4: T'],
    ['$t / $T', 'Column 4: T'],
    ['$a.$o.$y, $h:$m Uhr;$T_', 'Column 2: T'],
    ['$a-Mar-26 $c,$T', 'Column 2: T'],
    ['$aMAR$y:$c,$T', 'Column 2: T'],
    ['"Saturday, March $a, $y $i:$m $p",$T', 'Column 2: T'],
    ['Saturday $a March $y at $h:$m,$T', 'Column 2: T'],
    ['$y$o$a $h$m,$T', 'Column 2: T'],
    ['$y$o$a$h$m,$T', 'Column 2: T'],
    ['$y-$o-$a-$h-$m-00,$T', 'Column 2: T'],
    ['$y-$o-$a-$h.$m.00.000000,$T', 'Column 2: T'],
    ['$y_$o_$a_$h_$m,$T', 'Column 2: T'],
    ['$y/$o/$a/$h/$m,$T', 'Column 2: T'],
    ['$y.$o.$a. $h:$m,$T', 'Column 2: T'],
    ['$y $o $a $h $m $T', /have no date and time in a known form/],
    ['$y,$o,$a,$h,$m,0,$T', /have no date and time in a known form/],
    ['$y年$o月$a日 $h時$m分,$T', 'Column 2: T'],
    ['$y-$o-$a $hh$m,$T', 'Column 2: T'],
    ['$o/$a/26 $h時$m分00秒,$T', 'Column 2: T'],
    ['$o/$a/$y $i:$m$p,$T', 'Column 2: T'],
    ['$o/$a/$y,$i:$m,$p,$T', 'Column 4: T'],
    ['$d,$h-$m-00,$T', 'Column 3: T'],
    ['Date,Hour,Minute,Temp\n$d,$h,$m,$T', 'Temp: T'],
    ['$dT$c+00,$T', 'Column 2: T'],
    ['$dT$c.000+0000,$T', 'Column 2: T'],
    ['$t +0000 UTC,$T', 'Column 2: T'],
    [
      'Sat Mar $a $y $c GMT+0000 (Coordinated Universal Time),$T',
      'Column 2: T',
    ],
    ['/Date($e000)/,$T', 'Column 2: T'],
    ['@$e,$T', 'Column 2: T'],
    ['$e.0,$T', 'Column 2: T'],
    ['$y-073T$c,$T', /have no date and time in a known form/],
    ['$a $o $y $c,$T', /have no date and time in a known form/],
    ['$a\\$o\\$y $c,$T', /have no date and time in a known form/],
    ['$a марта $y $c,$T', /have no date and time in a known form/],
    ['$d $h:$m:0,$T', 'Column 2: T'],
    ['$y-3-$a $h:$m:0,$T', 'Column 2: T'],
    ['Date: $d Time: $c Temp: $T', 'Temp: T'],
  ],
  'named values, titles and notes': [
    ['Time,Temp (°C),Note\n$t,$T,bat=3.1', 'Temp (°C): T °C'],
    ['$t,$T,$H,bat=3.1', 'Column 2: T | Column 3: H'],
    ['$t;$T_;bat=3,1', 'Column 2: T'],
    ['$t $T $H rssi=-70', 'Column 3: T | Column 4: H'],
    ['$t $T°C $H% rssi=-70', 'Column 3: T °C | Column 4: H %'],
    ['$t Temp $T rssi=-70', 'Column 4: T'],
    ['Time,Sensor,Temp,Info\n$t,fridge,$T,bat: 3.1', 'Temp: T'],
    ['Time,Info,Temp\n$t,bat=3.1,$T', 'Temp: T'],
    ['Time,Info,Temp\n$t,bat=3,$L', 'Temp: L'],
    ['$t Air Temp: $T C  Dew Temp: $Z C', 'Temp: T °C | Dew Temp: Z °C'],
    ['$t Dew Temp: $Z C  Air Temp: $T C', 'Dew Temp: Z °C | Air Temp: T °C'],
    [
      '$t Dew Point: $Z C  Temperature: $T C',
      'Dew Point: Z °C | Temperature: T °C',
    ],
    ['$t Set Temp: $A C  Actual: $T C', 'Set Temp: A °C | Actual: T °C'],
    [
      '$t Fridge Temp: $T¶$t Freezer Temp: $Z',
      'Fridge Temp: T | Freezer Temp: Z',
    ],
    ['$t Fridge Temp: $T Freezer Temp: $Z', 'Temp: T | Freezer Temp: Z'],
    ['$t T1=$T T2=$Z', 'T1: T | T2: Z'],
    ['$t T1:$T T2:$Z', 'T1: T | T2: Z'],
    ['$t temp=$T C rh=$H', 'temp: T °C | rh: H'],
    ['$t temp: $T in tank: $L', 'temp: T | tank: L'],
    ['$t, Temp = $T, Hum = $H', 'Temp: T | Hum: H'],
    ['$t Temp(C)=$T RH(%)=$H', 'Temp(C): T °C | RH(%): H %RH'],
    ['$t Temp (F): $F', 'Temp (F): F °F'],
    ['$t UTC temp=$T', 'temp: T'],
    ['$o/$a/$y $i:$m $p temp=$T', 'temp: T'],
    ["Sat Mar $a $c UTC $y temp=$T'C", 'temp: T °C'],
    ['$e temp=$T', 'temp: T'],
    ['temp=$T rh=$H $t', 'temp: T | rh: H'],
    ['Units: F\n$t temp=$F', 'temp: F'],
    [
      'Fridge\n$t temp=$T\nFreezer\n$t temp=$Z',
      'Fridge temp: T | Freezer temp: Z',
    ],
    ['Sensor: A\n$t temp=$T\nSensor: B\n$t temp=$Z', 'A temp: T | B temp: Z'],
    ['<$t temp=$T C\n>$t temp=$F F', 'temp: T °C'],
    ['$t WARN temp=$T¶', 'temp: T'],
    ['<$t INFO temp=$T\n>$t WARN temp=$T', 'temp: T'],
    [
      'Model: DS1922L\nReg: 4D0001\nStart: 2026-03-14 08:00\nRate: 10\n\nDate/Time,Unit,Value\n$t,C,$T\nModel: DS1922L\nReg: 4D0002\nStart: 2026-03-14 08:01\nRate: 10\n\nDate/Time,Unit,Value\n$t,C,$Z',
      'Reg: 4D0001: T °C | Reg: 4D0002: Z °C',
    ],
    [
      'Fridge\nExported 10:00\nTime,Temp\n$t,$T\nFreezer\nExported 10:00\nTime,Temp\n$t,$Z\nCooler\nExported 10:01\nTime,Temp\n$t,$A',
      'Fridge Temp: T | Freezer Temp: Z | Cooler Temp: A',
    ],
    [
      'Fridge\nLimits,2,8\nTime,Temp\n$t,$T\nFreezer\nLimits,-25,-15\nTime,Temp\n$t,$Z\nCooler\nLimits,2,8\nTime,Temp\n$t,$A',
      'Fridge Temp: T | Freezer Temp: Z | Cooler Temp: A',
    ],
    [
      'Report 2026\nFridge\nTime,Temp\n,°C\n$t,$T\nEnd\nFreezer\nTime,Temp\n,°C\n$t,$Z',
      'Fridge Temp: T °C | Freezer Temp: Z °C',
    ],
    [
      'Fridge\nTime,Temp\n,°C\n<$t,$T\nDoor open\n>$t,$T\nFreezer\nTime,Temp\n,°C\n$t,$Z',
      'Fridge Temp: T °C | Freezer Temp: Z °C',
    ],
    [
      '28-0316a2\nTime,Temp\n$t,$T\n28-0417b3\nTime,Temp\n$t,$Z',
      '28-0316a2 Temp: T | 28-0417b3 Temp: Z',
    ],
    [
      '10.0.0.11\nTime,Temp\n$t,$T\n10.0.0.12\nTime,Temp\n$t,$Z',
      '10.0.0.11 Temp: T | 10.0.0.12 Temp: Z',
    ],
    [
      'Main fridge\nTime,Temp\n$t,$T\nMini fridge\nTime,Temp\n$t,$Z',
      'Main fridge Temp: T | Mini fridge Temp: Z',
    ],
    [
      'Fridge (°C)\nTime,Temp\n$t,$T\nCooler (°F)\nTime,Temp\n$t,$F',
      /columns change/,
    ],
    [
      'Fridge, °C\nTime,Temp\n$t,$T\nCooler, °F\nTime,Temp\n$t,$F',
      /columns change/,
    ],
    ['Time,Stat,Temp\n$t,min,$A¶$t,max,$T', 'min Temp: A | max Temp: T'],
    ['Room (°C)\nTime,Level\n$t,$L', 'Level: L'],
    ['Limits in °C\nTime,Temp\n$t,$F', 'Temp: F'],
    ['Time,Temp\nAlarm at 8 °C,\n$t,$F', 'Temp: F'],
    ['Time,Temp,RH\n,limit 8 °C,\n$t,$F,$H', 'Temp: F | RH: H'],
    [
      'Time,Temp,Temp\n,Fridge_C,Shelf (top)\n$t,$F,$Z',
      'Temp: F | Temp (2): Z',
    ],
  ],
  refusals: [
    ['Time,Temp\n$c,$T', /have no date/],
    ['Time,Temp\n$n,$T', /are counts/],
    ['Temp,RH\n$T,$H', /have no date and time in a known form/],
    ['Date,Temp\n$a/$o $c,$T', /is not a full date/],
    ['Mar $a $c pi temp $T', /have no date and time in a known form/],
    ['Time,Temp\n$n000,$T', /are counts/],
    ['millis,Temp\n$n000,$T', /are counts/],
    [
      'Start: 2026-03-14 08:00\nInterval: 10 min\nNo,Temp\n$n,$T',
      /have no date and time in a known form/,
    ],
    [
      'Start,2026-03-14 08:00\nElapsed (s),Temp\n$n0,$T',
      /have no date and time in a known form/,
    ],
    ['Time,Temp\n########,$T', /have no date and time in a known form/],
    ['Time,Temp\n1.77348E+12,$T', /are counts/],
    ['Time,Temp\n$m:00.0,$T', /have no date/],
    ['Time,Door\n$t,open', /no column holds any/],
    ['Time\n$t', /cannot be told apart/],
    [
      'Time,2026-03-14 08:00,2026-03-14 08:10,2026-03-14 08:20\nTemp,4.1,4.2,4.3\nRH,50,51,52',
      /run across the top/,
    ],
    [
      'Date,08:00,12:00,16:00\n2026-03-14,4.1,4.2,4.3\n2026-03-15,4.4,4.5,9.6',
      /run across the top/,
    ],
    ['{\\rtf1\\ansi $t $T}', /XML/],
    ['<?xml version="1.0"?>\n <r t="$t" v="$T"/>', /XML/],
    ['<html><table>\n <tr><td>$t</td><td>$T</td></tr>', /XML/],
    ['SQLite format 3\u0000\u0010\u0000\u0001\u0001', /binary format/],
    ['[]', /no records/],
    ['"$t,$T,$H"', 'Column 2: T | Column 3: H'],
    ['"Time,Temp,RH"\n"$t,$T,$H"', 'Temp: T | RH: H'],
    ['Time,Temp\n0000-00-00 00:00:00,$T', /is not a full date/],
    ['Time,Temp\n2569-03-14 $c,$T', /is not a full date/],
    ['Time,Temp\n2165-165-165 165:165:85,$T', /is not a full date/],
    [
      'From: a@example.com\nSubject: log\nContent-Transfer-Encoding: base64\n\nVGltZSxUZW1w',
      /not a log/,
    ],
    ["{'time': '$t', 'temp': $T}", 'temp: T'],
    ['$t¶$T', /have no date and time in a known form/],
    ['Time: $t¶Temp: $T¶', /have no date and time in a known form/],
    ['Time,Temp,Time,Temp\n$t,$T,2026-03-15 $c,$Z', /side by side/],
  ],
};

describe.each(Object.entries(FILES))('%s', (_, files) => {
  test.each(files)('%j gives %s', (sketch, outcome) => {
    expect(outcomeOf(sketch, 24)).toEqual(
      typeof outcome === 'string' ? outcome : expect.stringMatching(outcome),
    );
  });
});

test.each([24, 3000])(
  'the titles of blocks of %i rows are no skipped rows',
  rows => {
    const sketch = 'Fridge\nTime,Temp\n$t,$T\nFreezer\nTime,Temp\n$t,$Z';
    expect(outcomeOf(sketch, rows)).toBe('Fridge Temp: T | Freezer Temp: Z');
    expect(read(written(sketch, rows)).skipped).toBe(0);
  },
);

test.each([
  'Fridge\nTime,Temp\n$t,$T\nRestarted\n$t,$T',
  'Fridge\nTime,Temp\n$t,$T\nFridge\nTime,Temp\n$t,$T',
  'Outbound\nTime,Temp\n<$t,$T\nReturn\nTime,Temp\n>$t,$T',
  'Time,Temp\n<$t,$T\nSensor error\n>$t,$T',
])('one sensor stays one series in %j', sketch => {
  expect(read(written(sketch, 24)).names).toEqual(['Temp']);
});

test('blocks that name their sensor are told apart even if one follows the other', () => {
  const sketch = 'Sensor: A\nTime,Temp\n<$t,$T\nSensor: B\nTime,Temp\n>$t,$Z';
  expect(read(written(sketch, 4)).values).toEqual([
    [4.1, 4.9],
    [-19.2, -18.4],
  ]);
});
