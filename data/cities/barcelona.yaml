id: barcelona
name: Barcelona
countryCode: ES
lat: 41.3870
lon: 2.1701
timeZone: Europe/Madrid
summary: Gaudí's buildings, a medieval centre and late dinners, with a beach at the end of the metro ride.
signatureId: barcelona-sagrada-familia
roomPrices: { backpacker: 80, comfort: 175, luxury: 480 }
districts:
  - { name: Gothic Quarter, lat: 41.3822, lon: 2.1770 }
  - { name: El Born, lat: 41.3852, lon: 2.1825 }
  - { name: Eixample, lat: 41.3925, lon: 2.1635 }
  - { name: Gràcia, lat: 41.4025, lon: 2.1570 }
  - { name: El Raval, lat: 41.3797, lon: 2.1682 }
  - { name: Barceloneta, lat: 41.3805, lon: 2.1895 }
  - { name: Poble-sec, lat: 41.3730, lon: 2.1630 }
  - { name: Poblenou, lat: 41.3995, lon: 2.2025 }
attractions:
  - id: barcelona-sagrada-familia
    name: Sagrada Família
    localName: Basílica de la Sagrada Família
    category: architecture
    kind: church
    lat: 41.4036
    lon: 2.1744
    address: Carrer de Mallorca 401
    visitMinutes: 105
    popularity: 5
    paid: true
    price: 26
    hours: 'Apr-Sep Mo-Fr 09:00-20:00; Apr-Sep Sa 09:00-18:00; Apr-Sep Su 10:30-20:00; Mar,Oct Mo-Fr 09:00-19:00; Mar,Oct Sa 09:00-18:00; Mar,Oct Su 10:30-19:00; Nov-Feb Mo-Sa 09:00-18:00; Nov-Feb Su 10:30-18:00; Jan 01,Jan 06,Dec 25,Dec 26 09:00-14:00'
    stepFree: partial
    website: https://sagradafamilia.org
    description: >-
      Building began in 1882, Antoni Gaudí took over a year later, and the masons are still here.
      The outside is crowded with carving, but the reason to pay is the nave, where columns branch
      like trees and stained glass washes the stone blue and green on one side, orange and red on
      the other. If you buy only one ticket in Barcelona, make it this one.
    highlights:
      - Coloured light in the nave
      - The Nativity façade, largely built in Gaudí's lifetime
      - Plaster models in the basement museum
    tips:
      - Timed tickets are sold online and often go weeks ahead
      - Towers cost extra, with a lift up and narrow stairs down
      - Cover your shoulders and avoid very short shorts
  - id: barcelona-park-guell
    name: Park Güell
    aliases: [Parc Güell]
    category: architecture
    kind: park
    lat: 41.4139
    lon: 2.1527
    wide: true
    address: Carrer d'Olot, Gràcia
    visitMinutes: 90
    popularity: 5
    paid: true
    price: 18
    hours: 'Apr-Oct 09:30-19:30; Nov-Mar 09:30-17:30'
    stepFree: partial
    website: https://parkguell.barcelona
    description: >-
      Eusebi Güell wanted a hillside estate of sixty villas, but buyers stayed away and the city
      inherited Gaudí's roads, stairs and terraces as a park. Two gingerbread lodges guard a
      staircase that climbs to a hall of columns, roofed by a square with a rippling bench of
      broken tiles. Higher up, rough stone viaducts wind through the pines and the crowds thin out.
    highlights:
      - The mosaic salamander on the staircase
      - The serpentine bench and its sea view
      - The leaning columns of the Laundry Room portico
    tips:
      - Book a timed ticket online
      - Bus 24 saves the steep walk from the metro
  - id: barcelona-casa-batllo
    name: Casa Batlló
    category: architecture
    kind: building
    lat: 41.3917
    lon: 2.1649
    address: Passeig de Gràcia 43
    visitMinutes: 75
    popularity: 5
    paid: true
    price: 35
    hours: 'Mo-Su 09:00-20:00'
    stepFree: partial
    website: https://www.casabatllo.es
    description: >-
      Gaudí remodelled an ordinary apartment house for a textile maker between 1904 and 1906,
      giving it balconies like masks, columns like bones and a roof like a dragon's back. Indoors
      there is scarcely a straight line, and even the door handles are shaped to the fingers. It is
      expensive and tightly packed, but no other house shows his love of colour so well.
    highlights:
      - The main salon's wavy window
      - The light well, tiled in deepening blues
      - The scaled roof and chimneys
    tips:
      - Prices vary by date and tier, so check that yours includes the roof
      - The first slot of the day is the quietest
  - id: barcelona-casa-mila
    name: La Pedrera
    localName: Casa Milà
    category: architecture
    kind: building
    lat: 41.3954
    lon: 2.1619
    address: Passeig de Gràcia 92
    visitMinutes: 75
    popularity: 4
    paid: true
    price: 29
    hours: 'Mar-Oct 09:00-20:30; Nov-Feb 09:00-18:30; Dec 25 off'
    stepFree: partial
    website: https://www.lapedrera.com
    description: >-
      Neighbours mocked this undulating limestone block as 'the quarry' when it was finished in
      1912, and the name stuck. It was Gaudí's last private commission. The visit takes in two
      courtyards, a flat furnished for a well-off family of the period, and an attic of thin brick
      arches where models explain his methods. Best of all is the roof, with chimneys like helmeted
      sentries.
    highlights:
      - The rooftop chimneys
      - The ribbed brick attic
      - Wrought-iron balconies like seaweed
    tips:
      - The roof may close in rain
      - Tickets cost less online
  - id: barcelona-gothic-quarter
    name: Gothic Quarter
    localName: Barri Gòtic
    category: neighbourhoods
    kind: street
    lat: 41.3828
    lon: 2.1769
    wide: true
    address: Around Plaça de Sant Jaume
    visitMinutes: 75
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The city began here as Roman Barcino, and stretches of its wall still stand among the
      medieval palaces. Lanes too narrow for cars link the seats of the Catalan and city
      governments, the old Jewish quarter and a string of small stone squares. Some of the Gothic,
      including the much photographed bridge over Carrer del Bisbe, dates from the 1920s, but the
      wandering is no worse for it.
    highlights:
      - Plaça del Rei
      - Bomb-scarred Plaça de Sant Felip Neri
      - Roman temple columns on Carrer del Paradís
    tips:
      - Come before 10:00 for empty lanes
      - Keep phones and bags in front of you
  - id: barcelona-la-rambla
    name: La Rambla
    aliases: [Las Ramblas]
    category: neighbourhoods
    kind: street
    lat: 41.3815
    lon: 2.1731
    wide: true
    address: From Plaça de Catalunya to the port
    visitMinutes: 40
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Plane trees shade this promenade for a little over a kilometre, following a former stream bed
      from Plaça de Catalunya down to the Columbus column. It passes the Boqueria market, the Liceu
      opera house and a great many souvenir stands. Locals mostly hurry across it, but it is worth
      walking once to get your bearings, with the Gothic Quarter on one side and the Raval on the
      other.
    highlights:
      - Joan Miró's pavement mosaic
      - The Canaletes drinking fountain
    tips:
      - Pickpockets work here all day
      - The terrace restaurants are poor value
  - id: barcelona-boqueria-market
    name: La Boqueria Market
    localName: Mercat de la Boqueria
    aliases: [Mercat de Sant Josep]
    category: food
    kind: market
    lat: 41.3817
    lon: 2.1717
    address: La Rambla 91
    visitMinutes: 60
    popularity: 5
    paid: false
    hours: 'Mo-Sa 08:00-20:30; Jan 01,Dec 25,Dec 26 off'
    stepFree: full
    website: https://www.boqueria.barcelona
    description: >-
      Behind a stained-glass arch on the Rambla, an iron roof covers the best known food market in
      Spain. The front rows have gone over to fruit cups and cones of ham for visitors; push
      further in for the oval of fishmongers and the sellers of mushrooms, salt cod and offal.
      Small counter bars cook the same produce to order, and a stool at one makes a fine lunch.
    highlights:
      - The fish stalls in the centre
      - Fried eggs with baby squid at a counter bar
    tips:
      - Go in the morning, as many stalls pack up by mid-afternoon
      - Monday is thin for fish
  - id: barcelona-cathedral
    name: Barcelona Cathedral
    localName: Catedral de Barcelona
    aliases: [La Seu]
    category: architecture
    kind: church
    lat: 41.3840
    lon: 2.1762
    address: Pla de la Seu
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 16
    hours: 'Mo-Fr 09:30-18:30; Sa 09:30-17:15; Su 14:00-17:00'
    stepFree: partial
    website: https://catedralbcn.org
    description: >-
      The city's actual cathedral was raised between 1298 and the mid-fifteenth century, although
      its spiky front was added only in the late nineteenth. The interior is dark and richly
      furnished, with choir stalls painted with the arms of the Knights of the Golden Fleece.
      Thirteen white geese live among the palms of the cloister, one for each year in the life of
      the martyr Saint Eulàlia.
    highlights:
      - The cloister and its geese
      - Saint Eulàlia's alabaster tomb
      - The lift to the roof
    tips:
      - Shoulders and knees must be covered
  - id: barcelona-picasso-museum
    name: Picasso Museum
    localName: Museu Picasso
    category: museums
    kind: gallery
    lat: 41.3852
    lon: 2.1809
    address: Carrer de Montcada 15-23
    visitMinutes: 90
    popularity: 4
    paid: true
    price: 15
    hours: 'Tu-Su 10:00-19:00; Jan 01,May 01,Jun 24,Dec 25 off'
    stepFree: full
    website: https://museupicassobcn.cat
    description: >-
      Picasso spent his teens in Barcelona, and this collection, spread through five medieval
      merchants' palaces, shows how he learnt his trade. Expect startlingly assured academic
      canvases, café sketches and the beginnings of the Blue Period rather than famous Cubist
      works. The story then leaps to 1957, when he took Velázquez's Las Meninas apart in dozens of
      variations, which are kept together here.
    highlights:
      - The Las Meninas series
      - Science and Charity, painted in his mid-teens
      - The Gothic courtyards
    tips:
      - Book a timed ticket
      - The first Sunday of the month is free with a reservation
    wikidata: Q1050032
  - id: barcelona-santa-maria-del-mar
    name: Santa Maria del Mar
    localName: Basílica de Santa Maria del Mar
    category: architecture
    kind: church
    lat: 41.3837
    lon: 2.1820
    address: Plaça de Santa Maria 1
    visitMinutes: 30
    popularity: 4
    paid: true
    price: 5
    hours: 'Mo-Sa 10:00-18:00; Su 13:30-17:00'
    stepFree: partial
    website: https://www.santamariadelmar.barcelona
    description: >-
      Merchants paid for this parish church and dock porters carried its stone down from Montjuïc,
      finishing in just over fifty years from 1329. That speed gave it an unusual unity: three
      aisles of nearly equal height, held on slim octagonal pillars set very far apart. A fire in
      1936 destroyed the Baroque furnishings, leaving the finest bare Gothic space in the city.
    highlights:
      - The widely spaced pillars
      - The fifteenth-century rose window
      - Figures of porters on the main doors
    tips:
      - The roof terraces need a dearer ticket
  - id: barcelona-palau-de-la-musica
    name: Palau de la Música Catalana
    aliases: [Palace of Catalan Music]
    category: architecture
    kind: theatre
    lat: 41.3876
    lon: 2.1753
    address: Carrer del Palau de la Música 4-6
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 20
    hours: 'Mo-Su 09:00-15:30'
    stepFree: full
    website: https://www.palaumusica.cat
    description: >-
      Lluís Domènech i Montaner built this concert hall for an amateur choir in 1908 and left no
      surface plain. Daylight pours through glass walls and an inverted dome that hangs from the
      ceiling like a drop of honey, while eighteen muses lean out of the mosaic behind the stage. A
      daytime visit shows the glass at its best; a concert can cost little more.
    highlights:
      - The stained-glass skylight
      - The muses around the stage
      - Mosaic columns on the balcony
    tips:
      - Rehearsals can limit visits, so book ahead
    wikidata: Q327940
  - id: barcelona-sant-pau
    name: Sant Pau Art Nouveau Site
    localName: Recinte Modernista de Sant Pau
    aliases: [Hospital de Sant Pau]
    category: architecture
    kind: building
    lat: 41.4116
    lon: 2.1744
    address: Carrer de Sant Antoni Maria Claret 167
    visitMinutes: 75
    popularity: 3
    paid: true
    price: 18
    hours: 'Apr-Oct 09:30-18:30; Nov-Mar 09:30-17:00; Dec 25 off'
    stepFree: full
    website: https://santpaubarcelona.org
    description: >-
      Until 2009 patients were still treated in these brick pavilions, which Domènech i Montaner
      set among orange trees in the belief that light and beauty would help them mend. Domes gleam
      with coloured tiles, wards are lined with pastel ceramics, and tunnels carry the service
      traffic out of sight. It is a short walk from the Sagrada Família and receives a fraction of
      the visitors.
    highlights:
      - The restored Sant Rafael ward
      - The staircase of the administration building
    tips:
      - Walk up Avinguda de Gaudí from the Sagrada Família
  - id: barcelona-national-art-museum
    name: National Art Museum of Catalonia
    localName: Museu Nacional d'Art de Catalunya
    aliases: [MNAC]
    category: museums
    kind: gallery
    lat: 41.3684
    lon: 2.1535
    address: Palau Nacional, Parc de Montjuïc
    visitMinutes: 120
    popularity: 4
    paid: true
    price: 12
    hours: 'May-Sep Tu-Sa 10:00-20:00; Oct-Apr Tu-Sa 10:00-18:00; Su 10:00-15:00; Jan 01,May 01,Dec 25 off'
    stepFree: full
    website: https://www.museunacional.cat
    description: >-
      The domed palace above Plaça d'Espanya was put up for the 1929 International Exhibition. Its
      treasure is a set of Romanesque frescoes, peeled from the apses of Pyrenean churches a
      century ago and remounted on curved frames, so that you walk from one village sanctuary to
      the next. Upstairs are Modernista paintings, furniture by Gaudí and posters from the Civil
      War.
    highlights:
      - The Christ in Majesty from Sant Climent de Taüll
      - Ramon Casas on his tandem
      - The view from the front steps
    tips:
      - Free on Saturdays from 15:00
      - Outdoor escalators take care of most of the climb
    wikidata: Q861252
  - id: barcelona-joan-miro-foundation
    name: Joan Miró Foundation
    localName: Fundació Joan Miró
    category: museums
    kind: gallery
    lat: 41.3686
    lon: 2.1600
    address: Parc de Montjuïc
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 18
    hours: 'Apr-Oct Tu-Sa 10:00-20:00; Nov-Mar Tu-Sa 10:00-19:00; Su 10:00-19:00'
    stepFree: full
    website: https://www.fmirobcn.org
    description: >-
      Miró gave his native city thousands of his own works, and his friend Josep Lluís Sert
      designed a low white building full of daylight to hold them. The rooms trace his path from
      early Catalan landscapes to the private alphabet of stars, birds and women, and on to
      canvases he slashed and burnt in old age. Bright, calm and easy to enjoy with children.
    highlights:
      - The huge woollen tapestry
      - Alexander Calder's Mercury Fountain
      - Painted sculptures on the roof
    tips:
      - The funicular from Paral·lel metro stops five minutes away
    wikidata: Q867072
  - id: barcelona-montjuic-castle
    name: Montjuïc Castle
    localName: Castell de Montjuïc
    category: history
    kind: castle
    lat: 41.3634
    lon: 2.1662
    address: Carretera de Montjuïc 66
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 12
    hours: 'Mar-Oct 10:00-20:00; Nov-Feb 10:00-18:00; Jan 01,Dec 25 off'
    stepFree: partial
    website: https://ajuntament.barcelona.cat/castelldemontjuic
    description: >-
      This eighteenth-century fortress is remembered less for defending Barcelona than for shelling
      it and holding its political prisoners; the Catalan president Lluís Companys was shot here in
      1940. A small exhibition tells that story, though the rooms are otherwise bare. Most people
      come for the ramparts, which look straight down on the container port and along the whole
      line of the beaches.
    highlights:
      - The roof terrace above the parade ground
      - Gardens in the dry moat
    tips:
      - Ride the cable car or bus 150 up, and walk down
    wikidata: Q2500125
  - id: barcelona-montjuic-cable-car
    name: Montjuïc Cable Car
    localName: Telefèric de Montjuïc
    category: viewpoints
    kind: cablecar
    lat: 41.3688
    lon: 2.1634
    address: Avinguda de Miramar 30
    visitMinutes: 20
    popularity: 3
    paid: true
    price: 12
    hours: 'Jun-Sep 10:00-21:00; Mar-May,Oct 10:00-19:00; Nov-Feb 10:00-18:00'
    stepFree: full
    website: https://www.telefericdemontjuic.cat
    description: >-
      Eight-seat cabins lift you from the top of the Montjuïc funicular to the castle gate,
      floating over terraced gardens while the street grid and the Sagrada Família spread out
      behind. The line is only about 750 metres long, so the fare buys just a few minutes, but it
      spares you the steepest part of the hill. The red cable car across the harbour is a separate
      ride.
    highlights:
      - The view across the old city
      - The Mirador stop on the way down
    tips:
      - Metro tickets are not valid
      - It shuts for a few weeks of maintenance in winter
  - id: barcelona-barceloneta-beach
    name: Barceloneta Beach
    localName: Platja de la Barceloneta
    category: beaches
    kind: beach
    lat: 41.3784
    lon: 2.1924
    wide: true
    address: Passeig Marítim de la Barceloneta
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The nearest sand to the old town fronts a grid of narrow streets built for fishermen and
      dockers in the eighteenth century. The shore was cleared and remade for the 1992 Olympics,
      and in summer it is towel to towel, with hawkers, volleyball and beach bars. Come for the
      promenade and a plate of seafood rice rather than for quiet or especially clear water.
    highlights:
      - The walk to Frank Gehry's golden fish
      - Rebecca Horn's tower of rusty cubes
    tips:
      - Never leave belongings on the sand while you swim
  - id: barcelona-bogatell-beach
    name: Bogatell Beach
    localName: Platja del Bogatell
    aliases: [Bogatell]
    category: beaches
    kind: beach
    lat: 41.3939
    lon: 2.2072
    wide: true
    address: Passeig Marítim del Bogatell, Poblenou
    visitMinutes: 120
    popularity: 2
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Half an hour's walk north-east of Barceloneta, beyond the Olympic marina, this stretch
      between two breakwaters is where residents tend to lay their towels. It has showers, summer
      lifeguards, volleyball nets and a few beach restaurants, with noticeably less hustle.
      Afterwards the tree-lined Rambla del Poblenou, a few blocks inland, is good for a vermouth or
      a cold glass of horchata.
  - id: barcelona-el-born
    name: El Born
    aliases: [La Ribera]
    category: nightlife
    kind: bars
    lat: 41.3848
    lon: 2.1829
    wide: true
    address: Passeig del Born
    visitMinutes: 90
    popularity: 4
    paid: false
    hours: '18:00-02:00'
    evening: true
    stepFree: partial
    description: >-
      Jousts were once held on the short avenue behind Santa Maria del Mar; today it is lined with
      cocktail bars and benches full of people deciding where to eat. The medieval lanes on either
      side, still named after the hatters, silversmiths and mirror makers who worked there, hold
      wine bars and small boutiques. It is the easiest part of the old city for an evening of
      grazing.
    highlights:
      - Cava and anchovies on Carrer de Montcada
      - Terraces facing Santa Maria del Mar
    tips:
      - Tapas bars fill after 20:30, cocktail bars after 23:00
  - id: barcelona-gracia
    name: Gràcia
    localName: Vila de Gràcia
    category: neighbourhoods
    kind: square
    lat: 41.4018
    lon: 2.1567
    wide: true
    address: Around Plaça del Sol
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      A separate town until 1897, Gràcia keeps its low houses, narrow streets and strong local
      pride. There are few monuments; the pleasure lies in moving from one square to the next, past
      bakeries, independent clothes shops and old bodegas serving vermouth from the barrel. In
      mid-August neighbours compete to decorate their streets with enormous handmade canopies, and
      the whole city comes to look.
    highlights:
      - The bell tower in Plaça de la Vila de Gràcia
      - Terraces on Plaça de la Virreina
    tips:
      - It is a downhill walk from Park Güell
  - id: barcelona-ciutadella-park
    name: Ciutadella Park
    localName: Parc de la Ciutadella
    category: nature
    kind: park
    lat: 41.3881
    lon: 2.1860
    wide: true
    address: Passeig de Picasso 21
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '10:00-22:30'
    stepFree: full
    description: >-
      A hated Bourbon citadel was pulled down to make this park, which then hosted the Universal
      Exhibition of 1888. It is the one large green space in the centre, so its lawns are busy with
      picnics, drummers and slackliners while parakeets screech overhead. The Catalan parliament
      sits in the old arsenal, and a palm-lined avenue leads from the gate to the red-brick Arc de
      Triomf.
    highlights:
      - The monumental cascade
      - Rowing boats on the lake
      - The life-size stone mammoth
    tips:
      - Bring a picnic from Santa Caterina market
  - id: barcelona-carmel-bunkers
    name: Carmel Bunkers
    localName: Turó de la Rovira
    aliases: [Bunkers del Carmel]
    category: viewpoints
    kind: hill
    lat: 41.4193
    lon: 2.1617
    address: Carrer de Marià Labèrnia
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: 'Apr-Oct 09:00-19:30; Nov-Mar 09:00-17:30'
    stepFree: partial
    description: >-
      Anti-aircraft guns stood on this 262-metre hill during the Civil War, and afterwards poor
      families built a shanty town among the concrete platforms. Both have left traces, explained
      on panels, but the draw is a full circle of city, mountains and sea with the Sagrada Família
      in the middle. The summit is now fenced and cleared each evening, after years of noisy
      parties.
    highlights:
      - The Eixample grid seen from above
      - Tiled floors left from the shanties
    tips:
      - There is no shade or kiosk, so carry water
  - id: barcelona-tibidabo
    name: Tibidabo
    category: family
    kind: funfair
    lat: 41.4225
    lon: 2.1186
    address: Plaça del Tibidabo 3-4
    visitMinutes: 240
    popularity: 3
    paid: true
    price: 39
    hours: 'Mar-Jun,Sep-Dec Sa,Su 11:00-20:00; Jul,Aug We-Su 11:00-21:00'
    stepFree: partial
    website: https://tibidabo.cat
    description: >-
      An amusement park has occupied the highest summit above Barcelona since the start of the
      twentieth century, sharing it with a church topped by a bronze Christ. The rides are gentle
      by modern standards, and the charm is in the veterans, above all a red aeroplane that has
      circled on its arm since 1928. From five hundred metres up, even the big wheel feels daring.
    highlights:
      - The 1928 aeroplane
      - The museum of automata
      - The terrace of the Sagrat Cor church
    tips:
      - Opening days vary, so check the calendar
      - The church and viewing area open on many days when the rides do not
  - id: barcelona-barca-museum
    name: FC Barcelona Museum
    localName: Museu del FC Barcelona
    aliases: [Camp Nou, Barça Immersive Tour]
    category: museums
    kind: stadium
    lat: 41.3804
    lon: 2.1206
    address: Carrer d'Arístides Maillol, Les Corts
    visitMinutes: 90
    popularity: 4
    paid: true
    price: 28
    hours: 'Apr-Oct 09:30-19:00; Nov-Mar 10:00-18:00; Jan 01,Dec 25 off'
    stepFree: full
    website: https://www.fcbarcelona.com
    description: >-
      The club's museum beside Camp Nou lines up its European Cups, old shirts and boots, with
      generous space for Johan Cruyff, Lionel Messi and the women's team. It also explains how
      Barça came to stand for Catalan identity under Franco. Supporters will love the wraparound
      film of a match night; others may find it dear, particularly while rebuilding restricts what
      can be seen of the stadium.
    highlights:
      - The European Cups
      - The Messi display
    tips:
      - Check whether your ticket includes any part of the stadium
      - Hours change on match days
    wikidata: Q616238
  - id: barcelona-passeig-de-gracia
    name: Passeig de Gràcia
    category: shopping
    kind: shops
    lat: 41.3932
    lon: 2.1637
    wide: true
    address: Eixample
    visitMinutes: 40
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Families enriched by textiles and colonial trade competed to build the showiest house on this
      boulevard around 1900, and international fashion labels now fill the ground floors. Look up
      and it is a free museum of Modernisme, with three rival architects on a single block. Look
      down too: the hexagonal paving, patterned with sea creatures, follows a design by Gaudí.
    highlights:
      - Casa Amatller and Casa Lleó Morera
      - Wrought-iron lamps with mosaic benches
    tips:
      - Most shops close on Sundays outside summer and December
  - id: barcelona-palau-guell
    name: Palau Güell
    aliases: [Güell Palace]
    category: architecture
    kind: palace
    lat: 41.3789
    lon: 2.1743
    address: Carrer Nou de la Rambla 3-5
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 15
    hours: 'Apr-Sep Tu-Su 10:00-20:00; Oct-Mar Tu-Su 10:00-17:30; Jan 01,Jan 06,Dec 25,Dec 26 off'
    stepFree: partial
    website: https://www.palauguell.cat
    description: >-
      Gaudí's first big job for his lifelong patron is a sombre, costly town house just off the
      Rambla. Carriages drove in through parabolic iron gates and horses descended a ramp to
      brick-vaulted stables. Above, rooms of marble and dark timber surround a music hall whose
      dome is pierced like a night sky. It is cheaper and much calmer than his houses on Passeig de
      Gràcia.
    highlights:
      - The central hall and its organ
      - Twenty decorated chimneys on the roof
    tips:
      - The roof closes in wet weather
    wikidata: Q597051
  - id: barcelona-casa-vicens
    name: Casa Vicens
    category: architecture
    kind: building
    lat: 41.4035
    lon: 2.1507
    address: Carrer de les Carolines 20-26
    visitMinutes: 60
    popularity: 2
    paid: true
    price: 21
    hours: 'Apr-Oct 09:30-20:00; Nov-Mar 09:30-18:00'
    stepFree: partial
    website: https://casavicens.org
    description: >-
      Gaudí was barely thirty when he began this summer house for a stockbroker, and it looks
      nothing like his later work: all angles, chequered in green and white, with a strong debt to
      Islamic building. The marigolds on the tiles and the palm leaves on the gate copy plants he
      found on the plot. The small blue smoking room, with its honeycomb ceiling, is the high
      point.
  - id: barcelona-history-museum
    name: Barcelona History Museum
    localName: MUHBA Plaça del Rei
    category: history
    kind: ruins
    lat: 41.3840
    lon: 2.1777
    address: Plaça del Rei
    visitMinutes: 75
    popularity: 3
    paid: true
    price: 7
    hours: 'Tu-Sa 10:00-19:00; Su 10:00-20:00; Jan 01,May 01,Jun 24,Dec 25 off'
    stepFree: partial
    website: https://www.barcelona.cat/museuhistoria
    description: >-
      A lift drops you beneath the Gothic Quarter into the streets of Roman Barcino. Walkways cross
      a laundry, a dye works, a fish-sauce factory and a winery with its jars still sunk in the
      floor, then reach the remains of the first Christian bishop's quarters. You surface inside
      the medieval royal palace. For the price, it is among the most rewarding hours in the old
      city.
    highlights:
      - The fish-sauce vats
      - The great arches of the Saló del Tinell
    tips:
      - Free on Sundays from 15:00
  - id: barcelona-santa-caterina-market
    name: Santa Caterina Market
    localName: Mercat de Santa Caterina
    category: food
    kind: market
    lat: 41.3864
    lon: 2.1781
    address: Avinguda de Francesc Cambó 16
    visitMinutes: 45
    popularity: 3
    paid: false
    hours: 'Mo,We,Sa 07:30-15:00; Tu,Th,Fr 07:30-20:00'
    stepFree: full
    website: https://www.mercatsantacaterina.com
    description: >-
      A rolling roof of coloured hexagonal tiles, meant to suggest heaped fruit and vegetables, was
      laid over this nineteenth-century market in 2005 by Enric Miralles and Benedetta Tagliabue.
      Underneath, neighbours still queue with their trolleys for fish, eggs and olives. It is five
      minutes from the cathedral and far easier to shop in than the Boqueria, with a few honest
      bars for lunch.
    highlights:
      - The mosaic roof
      - Foundations of a medieval convent at the back
    tips:
      - Afternoon opening is cut back in high summer
  - id: barcelona-carrer-de-blai
    name: Carrer de Blai
    category: food
    kind: restaurants
    lat: 41.3735
    lon: 2.1645
    wide: true
    address: Poble-sec
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '18:00-24:00'
    evening: true
    stepFree: full
    description: >-
      At the foot of Montjuïc, one pedestrian street has given itself over to pinchos: slices of
      bread piled with tortilla, peppers, sausage or cod and skewered with a toothpick. You help
      yourself at the counter and pay by the stick, usually two or three euros each. The cooking is
      simple and the crowd young, and few evenings out in Barcelona cost less.
    highlights:
      - Hopping between pincho counters
      - Old bodegas in the side streets
    tips:
      - Keep your toothpicks, as they make up the bill
  - id: barcelona-placa-reial
    name: Plaça Reial
    category: nightlife
    kind: square
    lat: 41.3801
    lon: 2.1752
    address: Off La Rambla
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '18:00-03:00'
    evening: true
    stepFree: full
    description: >-
      Tall palms and ochre arcades give this square, laid out on the site of a convent in the
      mid-nineteenth century, a faintly Cuban air. After dark the terraces fill, and basements
      under the arches open for jazz, short flamenco shows and dancing. Drinks are priced for the
      setting, so have one here and eat elsewhere. The two helmeted lamp posts are early works by
      Gaudí.
    highlights:
      - Gaudí's lamp posts
      - Live music under the arcades
    tips:
      - Watch your pockets in the surrounding lanes late at night
  - id: barcelona-macba
    name: MACBA
    localName: Museu d'Art Contemporani de Barcelona
    aliases: [MACBA Barcelona Museum of Contemporary Art]
    category: museums
    kind: gallery
    lat: 41.3831
    lon: 2.1668
    address: Plaça dels Àngels 1
    visitMinutes: 75
    popularity: 2
    paid: true
    price: 12
    hours: 'Mo,We-Fr 11:00-19:30; Sa 10:00-20:00; Su 10:00-15:00; Jan 01,Dec 25 off'
    stepFree: full
    website: https://www.macba.cat
    description: >-
      Richard Meier's glaring white box landed among the tenements of the Raval in 1995, and its
      ramps and glass front remain the main exhibit. Displays change often and lean towards
      conceptual and political work from the 1950s onwards, so see what is on before paying.
      Outside, the ledges are famous among skateboarders, and a Keith Haring mural about AIDS runs
      along a nearby wall.
    wikidata: Q1067140
  - id: barcelona-maritime-museum
    name: Maritime Museum
    localName: Museu Marítim de Barcelona
    category: museums
    kind: boat
    lat: 41.3754
    lon: 2.1760
    address: Avinguda de les Drassanes
    visitMinutes: 75
    popularity: 2
    paid: true
    price: 10
    hours: 'Mo-Su 10:00-20:00; Jan 01,Jan 06,Dec 25,Dec 26 off'
    stepFree: full
    website: https://www.mmb.cat
    description: >-
      The Crown of Aragon built its war galleys in these long stone sheds at the foot of the
      Rambla, and the rows of arches would justify a visit even if they were empty. They shelter a
      full-size, gilded replica of the sixty-metre flagship that led the Christian fleet at Lepanto
      in 1571, along with fishing boats, figureheads and charts. Cool and uncrowded on a hot
      afternoon.
  - id: barcelona-cosmocaixa
    name: CosmoCaixa
    category: family
    kind: science
    lat: 41.4131
    lon: 2.1311
    address: Carrer d'Isaac Newton 26
    visitMinutes: 150
    popularity: 2
    paid: true
    price: 8
    hours: 'Mo-Su 10:00-20:00; Jan 01,Jan 06,Dec 25 off'
    stepFree: full
    website: https://cosmocaixa.org
    description: >-
      A spiral ramp winds down around a tropical tree trunk into this large science museum below
      Tibidabo. The main hall is full of experiments to push, spin and splash, but the star is a
      recreated piece of flooded Amazon forest, where giant fish swim behind glass and rain falls
      on living trees. Children get in free, making it the best wet-weather choice for families.
  - id: barcelona-pedralbes-monastery
    name: Monastery of Pedralbes
    localName: Reial Monestir de Santa Maria de Pedralbes
    category: history
    kind: church
    lat: 41.3956
    lon: 2.1122
    address: Baixada del Monestir 9
    visitMinutes: 75
    popularity: 2
    paid: true
    price: 5
    hours: 'Apr-Sep Tu-Fr 10:00-17:00; Apr-Sep Sa 10:00-19:00; Apr-Sep Su 10:00-20:00; Oct-Mar Tu-Fr 10:00-14:00; Oct-Mar Sa,Su 10:00-17:00'
    stepFree: partial
    website: https://www.monestirpedralbes.barcelona
    description: >-
      Queen Elisenda founded this convent for the Poor Clares in the 1320s and retired beside it as
      a widow. Three storeys of slender arcades enclose a garden of cypresses and medicinal herbs,
      and you can look into the kitchen, the infirmary and the nuns' tiny day cells. One chapel is
      covered with Italianate murals from 1346. Few tour groups come this far from the centre.
    wikidata: Q1321526
  - id: barcelona-horta-labyrinth-park
    name: Horta Labyrinth Park
    localName: Parc del Laberint d'Horta
    category: nature
    kind: garden
    lat: 41.4403
    lon: 2.1456
    wide: true
    address: Passeig dels Castanyers 1
    visitMinutes: 75
    popularity: 2
    paid: true
    hours: 'Apr-Oct 10:00-20:00; Nov-Mar 10:00-18:00; Dec 25 off'
    stepFree: partial
    description: >-
      Barcelona's oldest surviving garden was begun for a marquis in 1791 on the wooded slopes of
      Collserola. Small classical temples and a pavilion with a pool overlook the cypress maze that
      gives it its name, and a shadier Romantic garden trickles down one side. It makes a peaceful
      outing by metro, but the hedges have been undergoing replanting, so check that the maze
      itself is open.
