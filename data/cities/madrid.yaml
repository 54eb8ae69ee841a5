id: madrid
name: Madrid
countryCode: ES
lat: 40.4169
lon: -3.7036
timeZone: Europe/Madrid
summary: Three great picture galleries, a royal palace and streets of tapas bars that stay busy long after midnight.
signatureId: madrid-royal-palace
roomPrices: { backpacker: 70, comfort: 155, luxury: 470 }
districts:
  - { name: Sol, lat: 40.4169, lon: -3.7036 }
  - { name: La Latina, lat: 40.4115, lon: -3.7105 }
  - { name: Las Letras, lat: 40.4138, lon: -3.6980 }
  - { name: Malasaña, lat: 40.4260, lon: -3.7045 }
  - { name: Chueca, lat: 40.4227, lon: -3.6976 }
  - { name: Salamanca, lat: 40.4270, lon: -3.6835 }
  - { name: Lavapiés, lat: 40.4088, lon: -3.7010 }
attractions:
  - id: madrid-prado-museum
    name: Prado Museum
    localName: Museo del Prado
    category: museums
    kind: gallery
    lat: 40.4139
    lon: -3.6922
    address: Paseo del Prado
    visitMinutes: 180
    popularity: 5
    paid: true
    price: 15
    hours: 'Mo-Sa 10:00-20:00; Su 10:00-19:00; Jan 06,Dec 24,Dec 31 10:00-14:00; Jan 01,May 01,Dec 25 off'
    stepFree: full
    website: https://www.museodelprado.es
    description: >-
      Spain's kings bought the painters they loved in bulk, so the Prado is less a survey of art
      than a series of obsessions. Nowhere else has so much Velázquez or Goya, and the holdings of
      Titian, Rubens and Bosch are hardly less remarkable. There is far too much for one visit.
      Take the free plan, which marks the masterpieces, and give your time to three or four
      artists.
    highlights:
      - Velázquez's Las Meninas
      - Bosch's Garden of Earthly Delights
      - Goya's Black Paintings
    tips:
      - The last two hours each day are free, with a long queue
      - Photography is not allowed
    wikidata: Q160112
  - id: madrid-royal-palace
    name: Royal Palace of Madrid
    localName: Palacio Real
    category: history
    kind: palace
    lat: 40.4180
    lon: -3.7143
    address: Calle de Bailén
    visitMinutes: 120
    popularity: 5
    paid: true
    price: 18
    hours: 'Apr-Sep Mo-Sa 10:00-19:00; Oct-Mar Mo-Sa 10:00-18:00; Su 10:00-16:00; Jan 01,Jan 06,May 01,Dec 25 off'
    stepFree: full
    website: https://www.patrimonionacional.es
    description: >-
      When the old Habsburg fortress burnt down on Christmas Eve 1734, Philip V replaced it with a
      stone palace of more than three thousand rooms. The king lives elsewhere but still holds
      ceremonies here. Visitors see a couple of dozen state apartments, among them a room lined
      with porcelain, another embroidered from floor to ceiling, and a banqueting hall with a table
      for well over a hundred.
    highlights:
      - Tiepolo's ceiling in the throne room
      - The Gasparini room
      - The Stradivarius instruments
    tips:
      - Book a timed ticket
      - State occasions can close it at short notice
    wikidata: Q171517
  - id: madrid-retiro-park
    name: Retiro Park
    localName: Parque del Retiro
    aliases: [El Retiro Park]
    category: nature
    kind: park
    lat: 40.4153
    lon: -3.6845
    wide: true
    address: Plaza de la Independencia
    visitMinutes: 90
    popularity: 5
    paid: false
    hours: 'Apr-Sep 06:00-24:00; Oct-Mar 06:00-22:00'
    stepFree: full
    description: >-
      Once the grounds of a royal retreat, these 118 hectares behind the Prado are where Madrid
      takes its Sunday walk. Rowing boats bump about the lake beneath the colonnade of Alfonso XII,
      and puppeteers and fortune-tellers line the path beside it. Further south are quieter avenues
      of horse chestnuts, a rose garden at its peak in May, and a rare public statue of Lucifer.
    highlights:
      - Rowing on the lake
      - The Fallen Angel fountain
      - Peacocks in the Cecilio Rodríguez gardens
    tips:
      - The park shuts in high winds
      - The Crystal Palace may be covered for restoration
    wikidata: Q1131807
  - id: madrid-plaza-mayor
    name: Plaza Mayor
    category: architecture
    kind: square
    lat: 40.4155
    lon: -3.7074
    address: Centro
    visitMinutes: 30
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Completed in 1619 under Philip III, who sits on horseback in the middle, this enclosed square
      staged bullfights, canonisations and trials of the Inquisition, watched from more than two
      hundred balconies. Its red fronts and slate spires owe their present form to rebuilding after
      a fire in 1790. Hat shops and stamp dealers survive in the arcades, and a Christmas market
      takes over in December.
    highlights:
      - The painted front of the Casa de la Panadería
      - The steps under the Arco de Cuchilleros
    tips:
      - Skip the terraces and buy a fried squid roll in a side street
    wikidata: Q1123493
  - id: madrid-reina-sofia-museum
    name: Reina Sofía Museum
    localName: Museo Nacional Centro de Arte Reina Sofía
    category: museums
    kind: gallery
    lat: 40.4086
    lon: -3.6940
    address: Calle de Santa Isabel 52
    visitMinutes: 120
    popularity: 5
    paid: true
    price: 12
    hours: 'Mo,We-Sa 10:00-21:00; Su 10:00-14:30; Jan 01,Jan 06,May 01,Dec 24,Dec 25,Dec 31 off'
    stepFree: full
    website: https://www.museoreinasofia.es
    description: >-
      Picasso's Guernica, nearly eight metres of grey and black fury at the bombing of a Basque
      town, hangs in this former hospital with its sketches and the posters of the Civil War around
      it. That alone justifies the ticket. The same building has major works by Dalí, Miró and Juan
      Gris, while later floors and Jean Nouvel's red extension carry the story of Spanish art to
      the present.
    highlights:
      - Guernica
      - Dalí's Figure at the Window
      - The glass lifts on the façade
    tips:
      - Entry is free from 19:00 on the evenings it opens
      - The Nouvel entrance usually has a shorter queue
    wikidata: Q460889
  - id: madrid-thyssen-museum
    name: Thyssen-Bornemisza Museum
    localName: Museo Nacional Thyssen-Bornemisza
    category: museums
    kind: gallery
    lat: 40.4160
    lon: -3.6949
    address: Paseo del Prado 8
    visitMinutes: 120
    popularity: 4
    paid: true
    price: 14
    hours: 'Mo 12:00-16:00; Tu-Su 10:00-19:00; Jan 01,May 01,Dec 25 off'
    stepFree: full
    website: https://www.museothyssen.org
    description: >-
      Two barons, father and son, assembled this collection, which Spain bought in 1993. It happens
      to be strong exactly where the Prado is weak: early Italian panels, Dutch interiors,
      Impressionists, German Expressionists and American painting. Start on the top floor and walk
      down through seven centuries in order. Of the three big museums it is the least crowded and
      the easiest for a beginner.
    highlights:
      - Ghirlandaio's Giovanna Tornabuoni
      - Holbein's Henry VIII
      - Hopper's Hotel Room
    tips:
      - The permanent collection is free on Mondays
    wikidata: Q176251
  - id: madrid-puerta-del-sol
    name: Puerta del Sol
    category: neighbourhoods
    kind: square
    lat: 40.4169
    lon: -3.7036
    address: Centro
    visitMinutes: 20
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Spain's main roads are measured from a plaque in the pavement of this half-moon square, and
      the whole country eats twelve grapes to the chimes of its clock on New Year's Eve. It is more
      crossroads than beauty spot, bare and always full of people waiting for someone. Ten streets
      radiate from it, so you will pass through whether you plan to or not.
    highlights:
      - The bear and strawberry tree statue
      - The Kilometre Zero plaque
    tips:
      - Chocolate and churros at San Ginés are five minutes away
      - Watch for pickpockets
    wikidata: Q427163
  - id: madrid-gran-via
    name: Gran Vía
    category: shopping
    kind: street
    lat: 40.4201
    lon: -3.7040
    wide: true
    address: From Calle de Alcalá to Plaza de España
    visitMinutes: 45
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Hundreds of houses were demolished from 1910 to drive this avenue through the old town, and
      its architecture changes as you walk, from Parisian domes at the Alcalá end to American-style
      towers at the other. The picture palaces now mostly stage musicals, and the ground floors
      belong to fashion chains. Keep your eyes on the rooflines, where the statues and chariots
      are, and come as the lights go on.
    highlights:
      - The Metrópolis building's dome
      - The neon Schweppes sign at Callao
    tips:
      - Several hotels open their roof bars to non-residents
  - id: madrid-san-miguel-market
    name: San Miguel Market
    localName: Mercado de San Miguel
    category: food
    kind: market
    lat: 40.4154
    lon: -3.7090
    address: Plaza de San Miguel
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: 'Mo-Su 10:00-24:00'
    stepFree: full
    website: https://mercadodesanmiguel.es
    description: >-
      This elegant iron and glass hall of 1916, a few steps from Plaza Mayor, stopped selling
      groceries long ago. Its thirty or so counters now deal in ready-to-eat tastes of Spain:
      hand-cut ham, stuffed olives, oysters, croquettes and vermouth on tap. Portions are small,
      prices high and seats scarce, but it is a handsome and easy place to find out what you like.
    highlights:
      - Acorn-fed Iberian ham
      - Vermouth with a skewer of olives and anchovy
    tips:
      - It is least crowded before 13:00
  - id: madrid-cava-baja
    name: Cava Baja
    localName: Calle de la Cava Baja
    aliases: [La Latina]
    category: food
    kind: restaurants
    lat: 40.4124
    lon: -3.7092
    wide: true
    address: La Latina
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: 'Mo-Su 12:30-16:30,18:30-01:00'
    evening: true
    stepFree: partial
    description: >-
      Coaching inns once lined this curving street, laid over the ditch outside the medieval wall.
      Some survive as restaurants roasting lamb in wood ovens, and dozens of tapas bars fill the
      gaps between them. The method is to have one drink and one dish standing up, then move next
      door. Sunday lunchtime, after the flea market, is when all of Madrid seems to be here.
    highlights:
      - Huevos rotos, fried eggs broken over chips
      - Terraces on nearby Plaza de la Paja
    tips:
      - Arrive by 20:30 for space at the bar
      - Some bars close on Mondays
  - id: madrid-malasana
    name: Malasaña
    category: nightlife
    kind: bars
    lat: 40.4269
    lon: -3.7041
    wide: true
    address: Around Plaza del Dos de Mayo
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: '19:00-03:00'
    evening: true
    stepFree: partial
    description: >-
      The Movida, the burst of music and misbehaviour that followed Franco's death, had its
      headquarters in these streets, and a few of its rock bars are still going. Around them are
      tiled taverns, cocktail dens and second-hand clothes shops behind painted shutters. Evenings
      start on the terraces of Plaza del Dos de Mayo, named for the 1808 rising against Napoleon's
      troops, and end very late.
    highlights:
      - Plaza del Dos de Mayo
      - La Vía Láctea, open since 1979
    tips:
      - Music bars are empty before midnight
  - id: madrid-chueca
    name: Chueca
    category: nightlife
    kind: bars
    lat: 40.4227
    lon: -3.6976
    wide: true
    address: Around Plaza de Chueca
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '18:00-03:00'
    evening: true
    stepFree: partial
    description: >-
      Madrid's gay community revived this once run-down quarter north of Gran Vía, and it now hosts
      one of Europe's largest Pride festivals each summer. For the rest of the year it is a
      friendly, mixed place for an evening out, with tables packed into the main square, old
      vermouth taverns next to drag bars, and shoe shops that stay open until dinner time.
    highlights:
      - The roof terrace of San Antón market
      - Vermouth at Taberna de Ángel Sierra
    tips:
      - Expect huge crowds during Pride, in late June and early July
  - id: madrid-temple-of-debod
    name: Temple of Debod
    localName: Templo de Debod
    category: viewpoints
    kind: temple
    lat: 40.4241
    lon: -3.7178
    address: Calle de Ferraz 1
    visitMinutes: 40
    popularity: 4
    paid: false
    hours: 'Tu-Su 10:00-19:00; Jan 01,Jan 06,May 01,Dec 25 off'
    stepFree: partial
    website: https://www.madrid.es
    description: >-
      Egypt gave Spain this small temple of the second century BC in thanks for help in rescuing
      monuments from the waters of the Aswan dam. It was rebuilt block by block, with two gateways,
      on a bluff near Plaza de España. The dim chapels inside have worn reliefs and admit only a
      few people at once. Most visitors stay outside, for the best sunset in the city.
    highlights:
      - The gateways against the evening sky
      - The view of the palace from the terrace behind
    tips:
      - The hours are for the interior, which is best reserved online
      - The park around it is always open
    wikidata: Q1140249
  - id: madrid-almudena-cathedral
    name: Almudena Cathedral
    localName: Catedral de la Almudena
    category: architecture
    kind: church
    lat: 40.4156
    lon: -3.7146
    address: Calle de Bailén 10
    visitMinutes: 30
    popularity: 3
    paid: false
    hours: 'Sep-Jun 10:00-20:30; Jul,Aug 10:00-21:00'
    stepFree: partial
    website: https://catedraldelaalmudena.es
    description: >-
      Madrid had to wait until 1993 for its cathedral, after more than a century of stops and
      changes of mind. The result is grey and classical outside, to match the palace opposite, and
      neo-Gothic within, under ceilings painted in surprisingly bright geometric patterns. It
      deserves a short look rather than a special journey. The crypt, entered separately from Calle
      Mayor, is the most atmospheric part.
    highlights:
      - The painted ceilings
      - The crypt's hundreds of carved capitals
    tips:
      - A small donation is asked
      - The dome and museum need a ticket and open in the mornings only
  - id: madrid-royal-collections-gallery
    name: Royal Collections Gallery
    localName: Galería de las Colecciones Reales
    category: museums
    kind: museum
    lat: 40.4160
    lon: -3.7155
    address: Plaza de la Armería
    visitMinutes: 100
    popularity: 3
    paid: true
    price: 18
    hours: 'Mo-Sa 10:00-20:00; Su 10:00-19:00; Jan 01,Jan 06,May 01,Dec 25 off'
    stepFree: full
    website: https://www.galeriadelascoleccionesreales.es
    description: >-
      Opened in 2023 in a granite building set into the cliff below the cathedral, this museum
      shows the pick of what Spain's monarchs accumulated in their palaces and convents. Ramps lead
      down from a Habsburg floor to a Bourbon one, past Flemish tapestries, parade armour,
      carriages and paintings. A stretch of the ninth-century Moorish wall, uncovered during
      construction, is displayed where it was found.
    highlights:
      - Caravaggio's Salome
      - Velázquez's riderless white horse
      - The Moorish wall
    tips:
      - A joint ticket with the Royal Palace saves money
  - id: madrid-el-rastro
    name: El Rastro
    category: shopping
    kind: market
    lat: 40.4087
    lon: -3.7073
    wide: true
    address: Calle de la Ribera de Curtidores
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: 'Su 09:00-15:00'
    stepFree: partial
    description: >-
      Every Sunday, hundreds of stalls pour down the hill from Plaza de Cascorro through the old
      tanners' quarter. The main street is mostly cheap clothes and bags; the real flea market is
      in the side streets and the squares near the bottom, where dealers lay out cameras, comics,
      keys and saints. Buying is optional, but finishing with a beer and a plate of snails is
      traditional.
    highlights:
      - Bric-a-brac in Plaza del General Vara de Rey
      - Antique shops in the Galerías Piquer
    tips:
      - Come before 11:00 to move freely
      - It also runs on public holidays
      - Guard your pockets
  - id: madrid-bernabeu-stadium
    name: Bernabéu Stadium
    localName: Estadio Santiago Bernabéu
    category: museums
    kind: stadium
    lat: 40.4531
    lon: -3.6883
    address: Avenida de Concha Espina 1
    visitMinutes: 90
    popularity: 4
    paid: true
    price: 35
    hours: 'Mo-Sa 09:00-19:00; Su 09:30-18:30; Jan 01,Dec 25 off'
    stepFree: partial
    website: https://www.realmadrid.com
    description: >-
      Real Madrid have played on this spot since 1947, and a recent rebuilding has wrapped the
      ground in steel slats, added a closing roof and given it a pitch that sinks into an
      underground greenhouse. The self-guided tour combines a view from high in the stands with a
      museum whose line of European Cups no other club can match. It is priced for believers.
    highlights:
      - The row of European Cups
      - The view over the bowl
    tips:
      - The route is shortened or closed around matches
      - Tickets are cheaper online
  - id: madrid-plaza-de-cibeles
    name: Plaza de Cibeles
    category: architecture
    kind: fountain
    lat: 40.4192
    lon: -3.6931
    address: Paseo del Prado and Calle de Alcalá
    visitMinutes: 20
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The goddess Cybele has driven her lion chariot through this junction since the 1780s, and
      Real Madrid come to drape her in a scarf whenever they win a trophy. Behind her rises a white
      palace so grand that few guess it was built as the post office; it is now the city hall. The
      triumphal Puerta de Alcalá stands a short walk up the hill.
    highlights:
      - The old postal hall inside the palace
      - The fountain floodlit at night
    tips:
      - The palace tower has a paid viewpoint, closed on Mondays
    wikidata: Q1537446
  - id: madrid-circulo-de-bellas-artes
    name: Círculo de Bellas Artes Rooftop
    localName: Azotea del Círculo de Bellas Artes
    aliases: [Círculo de Bellas Artes]
    category: viewpoints
    kind: building
    lat: 40.4183
    lon: -3.6965
    address: Calle de Alcalá 42
    visitMinutes: 45
    popularity: 3
    paid: true
    price: 6
    hours: 'Mo-Su 10:00-01:00'
    stepFree: partial
    website: https://www.circulobellasartes.com
    description: >-
      A lift in this 1920s arts club goes up to a broad roof guarded by a bronze Minerva. From here
      you get the postcard view of the Metrópolis dome at the mouth of Gran Vía, and on clear days
      the Guadarrama mountains beyond the office towers. A bar occupies much of the terrace, but
      your ticket lets you stay without ordering anything.
    highlights:
      - The Metrópolis dome at close range
      - The chandeliered café on the ground floor
    tips:
      - A queue builds in the hour before sunset
  - id: madrid-literary-quarter
    name: Literary Quarter
    localName: Barrio de las Letras
    aliases: [Huertas]
    category: neighbourhoods
    kind: street
    lat: 40.4143
    lon: -3.6995
    wide: true
    address: Calle de las Huertas and Plaza de Santa Ana
    visitMinutes: 50
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Cervantes, Lope de Vega and Quevedo lived within a few streets of one another here, and
      mostly could not stand each other. Lines from their works are set in brass along Calle de las
      Huertas. Today the quarter, which lies conveniently between Sol and the Prado, is one of
      small galleries, sherry bars and tiled taverns, with a theatre on Plaza de Santa Ana that
      traces its history to 1583.
    highlights:
      - Lope de Vega's house and garden
      - Lorca's statue on Plaza de Santa Ana
    tips:
      - Lope's house is free, on a tour booked ahead
  - id: madrid-archaeological-museum
    name: National Archaeological Museum
    localName: Museo Arqueológico Nacional
    category: museums
    kind: museum
    lat: 40.4236
    lon: -3.6894
    address: Calle de Serrano 13
    visitMinutes: 105
    popularity: 3
    paid: true
    price: 3
    hours: 'Tu-Sa 09:30-20:00; Su 09:30-15:00; Jan 01,Jan 06,May 01,Dec 24,Dec 25,Dec 31 off'
    stepFree: full
    website: https://www.man.es
    description: >-
      Everyone who has lived in Spain, from the first toolmakers to the Romans, Visigoths and
      caliphs of Córdoba, gets a turn in these bright, clearly labelled galleries. The surprise is
      the sculpture of the ancient Iberians, above all the Lady of Elche with her enormous coiled
      headdress. It costs very little, is seldom busy, and makes good preparation for a journey
      south to Andalusia.
    highlights:
      - The Lady of Elche
      - Visigothic votive crowns from Guarrazar
      - The ivory pyxis of Zamora
    tips:
      - Free on Saturday afternoons and Sunday mornings
    wikidata: Q1352282
  - id: madrid-cerralbo-museum
    name: Cerralbo Museum
    localName: Museo Cerralbo
    category: museums
    kind: palace
    lat: 40.4237
    lon: -3.7146
    address: Calle de Ventura Rodríguez 17
    visitMinutes: 60
    popularity: 2
    paid: true
    price: 3
    hours: 'Tu-Sa 09:30-15:00; Th 09:30-15:00,17:00-20:00; Su 10:00-15:00; Jan 01,Jan 06,May 01,Dec 25 off'
    stepFree: partial
    description: >-
      The seventeenth Marquis of Cerralbo left his mansion to the nation in 1922 on condition that
      his collections stayed as he had arranged them. Every wall and table is accordingly crammed
      with armour, clocks, porcelain and paintings, including an El Greco and a Zurbarán. The route
      ends in a mirrored ballroom. It is the best place in Madrid to see how the aristocracy lived,
      and very near the Temple of Debod.
    wikidata: Q976019
